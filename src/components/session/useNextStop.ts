import type { Sight, Tour } from '@ambavi/contract';

import { findNextStopId } from '@/domain/autoPlay';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useReachedStopIds } from '@/hooks/useRunningTour';

/** Returns `undefined` once every stop is reached. */
export function useNextStop(tour: Tour): Sight | undefined {
  const nextStopId = findNextStopId(tour.stopIds, useReachedStopIds());
  return useCatalogue().sights.get(nextStopId ?? '');
}
