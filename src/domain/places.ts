import type { Place } from '@ambavi/contract';

import { type DateRange, hasEventEnded, isEventInRange } from './events';

export interface PlaceFilter {
  category: Place['category'] | 'all';
  /** Only events can match a range. */
  dateRange: DateRange | null;
}

export const NO_PLACE_FILTER: PlaceFilter = { category: 'all', dateRange: null };

/** Returns the matches by start date, so that a later stable sort keeps an event's editions in order. */
export function filterPlaces(places: Place[], filter: PlaceFilter, tbilisiDate: string): Place[] {
  const { category, dateRange } = filter;
  return places
    .filter(
      (place) =>
        !hasEventEnded(place, tbilisiDate) &&
        (category === 'all' || place.category === category) &&
        (!dateRange || isEventInRange(place, dateRange)),
    )
    .sort((first, second) => (first.eventStart ?? '').localeCompare(second.eventStart ?? ''));
}
