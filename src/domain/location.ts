import type { Coordinate } from '@ambavi/contract';

export interface LocationFix extends Coordinate {
  /** `null` or negative when the device cannot estimate it. */
  accuracyM: number | null;
  timestampMs: number;
}

export type LocationAccess =
  'undetermined' | 'granted' | 'approximate' | 'denied' | 'servicesDisabled';

export const MAX_FIX_AGE_MS = 30_000;
const MAX_ACCURACY_M = 50;

export function isFixAccurate({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

export function isFixFresh(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}

export function canReadPosition(access: LocationAccess): boolean {
  return access === 'granted' || access === 'approximate';
}
