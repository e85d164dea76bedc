import type { Reordering } from '@/domain/trips/edits';
import { createLegs, getLegEnds, sumLegs } from '@/domain/trips/legs';
import { findShortestOrder } from '@/domain/trips/shortestOrder';
import { findStops, type Stop } from '@/domain/trips/stops';
import { getDayItems, type Trip } from '@/domain/trips/trip';

import type { ControllerContext } from '../context';
import { fetchMissingRoutes } from './legRoutes';

/** After this, the legs that still lack a route are compared as straight lines. */
export const ROUTE_CHECK_TIMEOUT_MS = 1500;

function getItemIds(stops: Stop[]): string[] {
  return stops.map(({ item }) => item.id);
}

/**
 * Returns a shorter order of the day, or `null` if none is found. The order is found on straight
 * lines and then checked against the server's routes, because a river or a cliff can make it
 * the longer walk.
 */
export async function proposeShorterOrder(
  context: ControllerContext,
  trip: Trip,
  dayIndex: number,
): Promise<Reordering | null> {
  const { catalogue, tripLegs } = context.stores;
  const stops = findStops(catalogue.getState().catalogue, getDayItems(trip, dayIndex));
  const proposedStops = findShortestOrder(stops);
  if (proposedStops.every((stop, index) => stop === stops[index])) return null;

  await new Promise<void>((resolve) => {
    setTimeout(resolve, ROUTE_CHECK_TIMEOUT_MS);
    void fetchMissingRoutes(context, [stops, proposedStops].flatMap(getLegEnds)).then(resolve);
  });
  const { routesByLegKey } = tripLegs.getState();
  const current = sumLegs(createLegs(stops, routesByLegKey));
  const proposed = sumLegs(createLegs(proposedStops, routesByLegKey));
  if (proposed.distanceM >= current.distanceM) return null;
  return { dayIndex, fromIds: getItemIds(stops), toIds: getItemIds(proposedStops) };
}
