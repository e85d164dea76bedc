import { getDistanceM } from '@ambavi/contract';

import { type Catalogue, filterByDestination } from '../catalogue';
import { getDestinationCenter } from '../destinations';
import { isEventInRange } from '../events';
import { findStops, type StopRecord } from './stops';
import type { Trip } from './trip';

/** Returns the last stop of the day, or else of the latest earlier day that has one. */
export function findLatestStop(
  catalogue: Catalogue,
  trip: Trip,
  dayIndex: number,
): StopRecord | undefined {
  const items = trip.items.filter((item) => item.dayIndex <= dayIndex);
  return findStops(catalogue, items).pop()?.record;
}

/**
 * Returns a destination's sights and places, nearest to `origin` (or else to its centre) first.
 * An event is included only if it runs on `date`.
 */
export function suggestStops(
  catalogue: Catalogue,
  { destinationId, date, origin }: { destinationId: string; date: string; origin?: StopRecord },
): StopRecord[] {
  const destination = catalogue.destinations.get(destinationId);
  if (!destination) return [];
  const center = origin ?? getDestinationCenter(destination);
  const places = filterByDestination(catalogue.places, destinationId).filter(
    (place) =>
      place.category !== 'event' || isEventInRange(place, { startDate: date, endDate: date }),
  );
  return [...filterByDestination(catalogue.sights, destinationId), ...places]
    .filter((record) => record !== origin)
    .map((record) => ({ record, distanceM: getDistanceM(center, record) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ record }) => record);
}
