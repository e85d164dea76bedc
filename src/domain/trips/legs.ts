import type { Coordinate, RouteResponse } from '@ambavi/contract';

import { createDirections, type Directions } from '../directions';
import type { Stop } from './stops';

/** A quarter of what Android stores in one value: over a thousand legs in a town. */
export const MAX_ROUTES_JSON_LENGTH = 500_000;

/** Keyed by `getLegKey`, oldest first. */
export type RoutesByLegKey = Record<string, RouteResponse>;

export interface LegEnds {
  from: Stop;
  to: Stop;
}

export type Leg = LegEnds & Directions;

interface LegTotals {
  distanceM: number;
  durationMin: number;
  isApproximate: boolean;
}

/** Made of coordinates, so that a record that an editor has moved gets a new route. */
export function getLegKey({ from, to }: { from: Coordinate; to: Coordinate }): string {
  return `${from.lat},${from.lng};${to.lat},${to.lng}`;
}

export function getLegEnds(stops: Stop[]): LegEnds[] {
  return stops.flatMap((from, index) => {
    const to = stops[index + 1];
    return to ? { from, to } : [];
  });
}

export function createLegs(stops: Stop[], routes: RoutesByLegKey): Leg[] {
  return getLegEnds(stops).map((ends) => ({
    ...ends,
    ...createDirections(ends.from, ends.to, routes[getLegKey(ends)]),
  }));
}

/** Adds the rounded minutes, so that the total agrees with the legs on the screen. */
export function sumLegs(legs: Leg[]): LegTotals {
  return {
    distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
    durationMin: legs.reduce((sum, leg) => sum + leg.durationMin, 0),
    isApproximate: legs.some((leg) => leg.isApproximate),
  };
}

/** Drops the oldest routes beyond `MAX_ROUTES_JSON_LENGTH`. */
export function mergeRoutes(routes: RoutesByLegKey, newRoutes: RoutesByLegKey): RoutesByLegKey {
  const newestFirst = Object.entries({ ...routes, ...newRoutes }).reverse();
  let jsonLength = 0;
  const keptEntries = newestFirst.filter((entry) => {
    jsonLength += JSON.stringify(entry).length;
    return jsonLength <= MAX_ROUTES_JSON_LENGTH;
  });
  return Object.fromEntries(keptEntries.reverse());
}
