import type { DateRange } from '../events';
import {
  findNewRefs,
  getDayCount,
  getDayItems,
  getDays,
  MAX_DAY_ITEM_COUNT,
  replaceDays,
  shiftDate,
  type Trip,
  type TripItem,
  type UnpositionedItem,
} from './trip';
import { isNoteValid, type TripDetails, validateTripDetails } from './validation';

export type Refusal =
  /** `itemCount` is what the day would have held. */
  | { reason: 'dayFull'; dayIndex: number; itemCount: number }
  /** `conflict`: the trip, day, item or order that the edit refers to has changed since. */
  | { reason: 'invalidInput' | 'conflict' };

export type EditResult = Trip | Refusal;

export function isRefusal(result: EditResult): result is Refusal {
  return 'reason' in result;
}

function applyDays(trip: Trip, days: UnpositionedItem[][]): EditResult {
  for (const [dayIndex, { length: itemCount }] of days.entries()) {
    if (itemCount > MAX_DAY_ITEM_COUNT) return { reason: 'dayFull', dayIndex, itemCount };
  }
  return replaceDays(trip, days);
}

function getDaysWithout(trip: Trip, itemId: string): TripItem[][] {
  return getDays(trip).map((day) => day.filter((item) => item.id !== itemId));
}

function findItem(trip: Trip, itemId: string): TripItem | undefined {
  return trip.items.find((item) => item.id === itemId);
}

/** The items of removed days move to the end of the last day. */
export function changeDetails(trip: Trip, details: TripDetails): EditResult {
  if (Object.keys(validateTripDetails(details)).length > 0) return { reason: 'invalidInput' };
  const { name, startDate, endDate } = details;
  const lastDayIndex = getDayCount(details) - 1;
  const items = trip.items.map((item) => ({
    ...item,
    dayIndex: Math.min(item.dayIndex, lastDayIndex),
  }));
  const changedTrip = { ...trip, name: name.trim(), startDate, endDate, items };
  return applyDays(changedTrip, getDays(changedTrip));
}

/** A `startDate` past the end moves the whole range, so that no day is lost on the way. */
export function changeStartDate(range: DateRange, startDate: string): DateRange {
  if (startDate <= range.endDate) return { startDate, endDate: range.endDate };
  return { startDate, endDate: shiftDate(startDate, Math.max(0, getDayCount(range) - 1)) };
}

/** Appends those of `items` that the day does not hold yet: all of them, or none. */
export function addItems(trip: Trip, dayIndex: number, items: UnpositionedItem[]): EditResult {
  const days: UnpositionedItem[][] = getDays(trip);
  const day = days[dayIndex];
  if (!day) return { reason: 'conflict' };
  day.push(...findNewRefs(day, items));
  return applyDays(trip, days);
}

/** Undoes `addItems`, except for the items that have since been given a note or another day. */
export function revertAddition(trip: Trip, dayIndex: number, itemIds: string[]): EditResult {
  const isReverted = (item: TripItem): boolean =>
    itemIds.includes(item.id) && item.dayIndex === dayIndex && item.note === null;
  const days = getDays(trip).map((day) => day.filter((item) => !isReverted(item)));
  return applyDays(trip, days);
}

/** Without `order`, the item goes to the end of the day. */
export function moveItem(
  trip: Trip,
  itemId: string,
  { dayIndex, order = MAX_DAY_ITEM_COUNT }: { dayIndex: number; order?: number },
): EditResult {
  const item = findItem(trip, itemId);
  const days = getDaysWithout(trip, itemId);
  const day = days[dayIndex];
  if (!item || !day) return { reason: 'conflict' };
  day.splice(order, 0, item);
  return applyDays(trip, days);
}

export function removeItem(trip: Trip, itemId: string): EditResult {
  return applyDays(trip, getDaysWithout(trip, itemId));
}

/** Puts a removed `item` back where it was, or at the end if its day is gone. */
export function restoreItem(trip: Trip, item: TripItem): EditResult {
  if (findItem(trip, item.id)) return trip;
  const lastDayIndex = getDayCount(trip) - 1;
  const position = item.dayIndex > lastDayIndex ? { dayIndex: lastDayIndex } : item;
  return moveItem({ ...trip, items: [...trip.items, item] }, item.id, position);
}

export function setNote(trip: Trip, itemId: string, text: string): EditResult {
  if (!isNoteValid(text)) return { reason: 'invalidInput' };
  if (!findItem(trip, itemId)) return { reason: 'conflict' };
  const note = text.trim() || null;
  const items = trip.items.map((item) => (item.id === itemId ? { ...item, note } : item));
  return { ...trip, items };
}

/** `fromIds` and `toIds` are two orders of the same items. Swapping them gives the inverse. */
export interface Reordering {
  dayIndex: number;
  fromIds: string[];
  toIds: string[];
}

/**
 * Rearranges the listed items that are still on the day; every other item keeps its index.
 * Refuses when they are no longer in the order of `fromIds`, which would discard a later move.
 */
export function reorderDay(trip: Trip, { dayIndex, fromIds, toIds }: Reordering): EditResult {
  const listedItems = getDayItems(trip, dayIndex).filter((item) => fromIds.includes(item.id));
  const sortByIds = (ids: string[]): TripItem[] =>
    ids.flatMap((id) => listedItems.filter((item) => item.id === id));
  if (sortByIds(fromIds).some((item, index) => item !== listedItems[index])) {
    return { reason: 'conflict' };
  }
  const reorderedItems = sortByIds(toIds);
  const days = getDays(trip).map((day) =>
    day.map((item) => reorderedItems[listedItems.indexOf(item)] ?? item),
  );
  return applyDays(trip, days);
}
