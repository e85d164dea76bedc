import { type Coordinate, getDistanceM } from '@ambavi/contract';

import { isFixAccurate, isFixFresh, type LocationFix } from './location';

export const MIN_RADIUS_M = 30;
export const MAX_RADIUS_M = 150;
export const DEFAULT_RADIUS_M = 50;

export interface Stop extends Coordinate {
  id: string;
  radiusM: number | null;
}

/** Returns the `stops` within their radius of `fix`, nearest first. */
export function findTriggeredStops(
  fix: LocationFix,
  stops: Stop[],
  defaultRadiusM: number,
): Stop[] {
  if (!isFixAccurate(fix)) return [];
  return stops
    .map((stop) => ({ stop, distanceM: getDistanceM(fix, stop) }))
    .filter(({ stop, distanceM }) => distanceM <= (stop.radiusM ?? defaultRadiusM))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ stop }) => stop);
}

/** Evaluates every fresh fix of a batch in timestamp order. Each stop's id is returned at most once. */
export function findTriggeredStopIds(
  fixes: LocationFix[],
  stops: Stop[],
  options: { defaultRadiusM: number; deliveredAtMs: number },
): string[] {
  const triggeredIds = fixes
    .filter((fix) => isFixFresh(fix, options.deliveredAtMs))
    .sort((first, second) => first.timestampMs - second.timestampMs)
    .flatMap((fix) => findTriggeredStops(fix, stops, options.defaultRadiusM))
    .map((stop) => stop.id);
  return [...new Set(triggeredIds)];
}

/**
 * Returns the stop to guide the walker to: the next unreached one in their direction of travel,
 * then any that they missed. `reachedIds` is in the order of arrival.
 */
export function findNextStopId(stopIds: string[], reachedIds: string[]): string | undefined {
  const lastIndex = stopIds.indexOf(reachedIds.at(-1) ?? '');
  const firstIndex = stopIds.indexOf(reachedIds[0] ?? '');
  const laterIds = stopIds.slice(lastIndex + 1);
  const earlierIds = stopIds.slice(0, lastIndex + 1).reverse();
  const isWalkingBackwards = lastIndex < firstIndex;
  const candidateIds = isWalkingBackwards
    ? [...earlierIds, ...laterIds]
    : [...laterIds, ...earlierIds];
  return candidateIds.find((id) => !reachedIds.includes(id));
}
