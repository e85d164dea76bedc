import type { Tour } from '@ambavi/contract';

import { useAppStore } from './useAppStore';

const NO_IDS: string[] = [];

export function useRunningTour(): Tour | undefined {
  const tourId = useAppStore('tourSession', ({ session }) => session?.tourId);
  return useAppStore('catalogue', ({ catalogue }) => catalogue.tours.get(tourId ?? ''));
}

export function useReachedStopIds(): string[] {
  return useAppStore('tourSession', ({ session }) => session?.reachedIds ?? NO_IDS);
}
