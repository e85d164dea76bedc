import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { localizedTextSchema } from '@ambavi/contract';

import type { DateRange } from '../events';

export const MAX_DAY_COUNT = 30;
export const MAX_DAY_ITEM_COUNT = 40;

const itemRefSchema = z.object({ refType: z.enum(['sight', 'place']), refId: z.string() });
export type ItemRef = z.infer<typeof itemRefSchema>;

const tripItemSchema = itemRefSchema.extend({
  id: z.string(),
  tripId: z.string(),
  dayIndex: z.int().nonnegative(),
  order: z.int().nonnegative(),
  note: z.string().nullable(),
  /** As of the time of adding, so that the item outlives its catalogue record. */
  name: localizedTextSchema,
});
export type TripItem = z.infer<typeof tripItemSchema>;

/** An item apart from its position, which `replaceDays` assigns. */
export type UnpositionedItem = Omit<TripItem, 'tripId' | 'dayIndex' | 'order'>;

export const tripSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    /** Sorted by `dayIndex`, then by `order`. */
    items: z.array(tripItemSchema),
  })
  .refine((trip) => {
    const dayCount = getDayCount(trip);
    const hasDay = (item: TripItem): boolean => item.dayIndex < dayCount;
    return dayCount >= 1 && dayCount <= MAX_DAY_COUNT && trip.items.every(hasDay);
  }, `the dates must span 1 to ${MAX_DAY_COUNT} days and cover every dayIndex`);
export type Trip = z.infer<typeof tripSchema>;

export function getDayCount({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Returns the `YYYY-MM-DD` date of `instant` in the phone's time zone. */
export function getLocalDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function shiftDate(date: string, dayCount: number): string {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

export function getDayItems(trip: Trip, dayIndex: number): TripItem[] {
  return trip.items.filter((item) => item.dayIndex === dayIndex);
}

export function getDays(trip: Trip): TripItem[][] {
  return Array.from({ length: getDayCount(trip) }, (_, dayIndex) => getDayItems(trip, dayIndex));
}

export function replaceDays(trip: Trip, days: UnpositionedItem[][]): Trip {
  const items = days.flatMap((day, dayIndex) =>
    day.map((item, order) => ({ ...item, tripId: trip.id, dayIndex, order })),
  );
  return { ...trip, items };
}

/** Returns the index of the day on `date`, or 0 when the trip does not include that date. */
export function findDayIndex(trip: Trip, date: string): number {
  if (date < trip.startDate || date > trip.endDate) return 0;
  return getDayCount({ startDate: trip.startDate, endDate: date }) - 1;
}

/** Current and future trips come first, soonest first; past trips follow, latest first. */
export function sortTrips(trips: Trip[], today: string): Trip[] {
  const byStartDate = [...trips].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return [
    ...byStartDate.filter((trip) => trip.endDate >= today),
    ...byStartDate.filter((trip) => trip.endDate < today).reverse(),
  ];
}

export function getRefKey({ refType, refId }: ItemRef): string {
  return `${refType}:${refId}`;
}

/** Reads comma-separated `getRefKey` values, and skips malformed ones. */
export function parseRefKeys(text: string): ItemRef[] {
  return text.split(',').flatMap((key) => {
    const [refType, refId] = key.split(':');
    return itemRefSchema.safeParse({ refType, refId }).data ?? [];
  });
}

/** Returns the `refs` that are absent from `items`, each once. */
export function findNewRefs<Ref extends ItemRef>(items: ItemRef[], refs: Ref[]): Ref[] {
  const refsByKey = new Map(refs.map((ref) => [getRefKey(ref), ref]));
  for (const item of items) refsByKey.delete(getRefKey(item));
  return [...refsByKey.values()];
}
