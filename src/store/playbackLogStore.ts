import { z } from 'zod';

import { type Language, languageSchema } from '@ambavi/contract';

import { openPersistedStore, type PersistedStore, type Persistence } from './persistedStore';

const playbackLogEntrySchema = z.object({
  sightId: z.string(),
  lang: languageSchema,
  playedAt: z.string(),
  completed: z.boolean(),
  /** Where playback resumes; 0 once the track has finished. */
  positionS: z.number().nonnegative(),
});

const playbackLogSchema = z.object({ byTrackKey: z.record(z.string(), playbackLogEntrySchema) });
export type PlaybackLog = z.infer<typeof playbackLogSchema>;

export function getTrackKey(sightId: string, lang: Language): string {
  return `${sightId}:${lang}`;
}

export function openPlaybackLogStore(
  persistence: Persistence,
): Promise<PersistedStore<PlaybackLog>> {
  return openPersistedStore(persistence, {
    key: 'playbackLog',
    version: 1,
    schema: playbackLogSchema,
    initialState: { byTrackKey: {} },
  });
}
