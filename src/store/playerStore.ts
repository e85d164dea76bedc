import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@ambavi/contract';

export interface LoadedTrack {
  sightId: string;
  lang: Language;
  durationS: number;
}

export interface PlayerState {
  track: LoadedTrack | null;
  /** Meaningless while `track` is `null`. */
  status: 'loading' | 'playing' | 'paused';
  positionS: number;
  queuedSightIds: string[];
  /** The latest track that could not be played. A new object for each failure. */
  failure: { sightId: string; cause: 'notDownloaded' | 'playbackError' } | null;
}

export function createPlayerStore(): StoreApi<PlayerState> {
  return createStore<PlayerState>(() => ({
    track: null,
    status: 'paused',
    positionS: 0,
    queuedSightIds: [],
    failure: null,
  }));
}
