import type { Language } from '@ambavi/contract';

import type { Stores } from '@/store';
import { getTrackKey } from '@/store/playbackLogStore';

export function getResumePositionS(stores: Stores, sightId: string, lang: Language): number {
  return stores.playbackLog.getState().byTrackKey[getTrackKey(sightId, lang)]?.positionS ?? 0;
}

/** Records how far the loaded track has played. */
export function logPlayback(stores: Stores, { isFinished }: { isFinished: boolean }): void {
  const { track, positionS } = stores.player.getState();
  if (!track) return;
  const trackKey = getTrackKey(track.sightId, track.lang);
  stores.playbackLog.setState(({ byTrackKey }) => ({
    byTrackKey: {
      ...byTrackKey,
      [trackKey]: {
        sightId: track.sightId,
        lang: track.lang,
        playedAt: new Date().toISOString(),
        completed: isFinished || (byTrackKey[trackKey]?.completed ?? false),
        positionS: isFinished ? 0 : positionS,
      },
    },
  }));
}
