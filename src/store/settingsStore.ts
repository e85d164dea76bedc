import { z } from 'zod';

import { type Language, languageSchema } from '@ambavi/contract';

import { DEFAULT_RADIUS_M, MAX_RADIUS_M, MIN_RADIUS_M } from '@/domain/autoPlay';

import { openPersistedStore, type PersistedStore, type Persistence } from './persistedStore';

export const PLAYBACK_RATES = [1, 1.25, 1.5] as const;

const settingsSchema = z.object({
  lang: languageSchema,
  autoPlay: z.boolean(),
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  wifiOnly: z.boolean(),
  playbackRate: z.literal(PLAYBACK_RATES),
  lastDestinationId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function openSettingsStore(
  persistence: Persistence,
  defaultLanguage: Language,
): Promise<PersistedStore<Settings>> {
  return openPersistedStore(persistence, {
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    initialState: {
      lang: defaultLanguage,
      autoPlay: true,
      radiusM: DEFAULT_RADIUS_M,
      wifiOnly: true,
      playbackRate: 1,
      lastDestinationId: null,
    },
  });
}
