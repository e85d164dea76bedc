import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Place } from '@ambavi/contract';

/** Asia/Tbilisi is UTC+4 all year. */
const TBILISI_UTC_OFFSET_MS = 4 * 60 * 60 * 1000;

/** Returns the `YYYY-MM-DD` date in Tbilisi at `nowMs`. */
export function getTbilisiDate(nowMs: number): string {
  return new Date(nowMs + TBILISI_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function hasEventEnded(place: Place, tbilisiDate: string): boolean {
  return place.eventEnd !== null && place.eventEnd < tbilisiDate;
}

/** Inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns `null` for a place that is not an event. */
export function getEventDates({ eventStart, eventEnd }: Place): DateRange | null {
  return eventStart && eventEnd ? { startDate: eventStart, endDate: eventEnd } : null;
}

/** Whether at least one day of the event is in `range`. */
export function isEventInRange(place: Place, range: DateRange): boolean {
  const dates = getEventDates(place);
  return dates !== null && dates.startDate <= range.endDate && dates.endDate >= range.startDate;
}

/** Sets one bound to `date`, and moves the other along where the range would be reversed. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: string): DateRange {
  const updatedRange = { ...range, [bound]: date };
  return updatedRange.startDate <= updatedRange.endDate
    ? updatedRange
    : { startDate: date, endDate: date };
}

export function createDateRange(startDate: string, dayCount: number): DateRange {
  return {
    startDate,
    endDate: lightFormat(addDays(parseISO(startDate), dayCount - 1), 'yyyy-MM-dd'),
  };
}
