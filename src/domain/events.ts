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
