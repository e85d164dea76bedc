import type { Sight } from '@ambavi/contract';

import { useAppStore } from './useAppStore';

/** Returns the sight whose track is in the player. */
export function useLoadedSight(): Sight | undefined {
  const sightId = useAppStore('player', ({ track }) => track?.sightId);
  return useAppStore('catalogue', ({ catalogue }) => catalogue.sights.get(sightId ?? ''));
}
