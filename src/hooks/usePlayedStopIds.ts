import { useShallow } from 'zustand/react/shallow';

import type { Tour } from '@ambavi/contract';

import { useAppStore } from './useAppStore';

/** Returns the stops whose audio has started during the running session, in any language. */
export function usePlayedStopIds(tour: Tour): string[] {
  const startedAt = useAppStore('tourSession', ({ session }) => session?.startedAt ?? '');
  return useAppStore(
    'playbackLog',
    useShallow(({ byTrackKey }) => {
      const entries = Object.values(byTrackKey).filter((entry) => entry.playedAt >= startedAt);
      return tour.stopIds.filter((id) => entries.some((entry) => entry.sightId === id));
    }),
  );
}
