import type { Language } from '@ambavi/contract';

import { type SightEntry, getNarration } from '../content/content.ts';
import { type SourceData, findRecordingPath } from '../content/sourceData.ts';

export type AudioSource = { sightId: string; language: Language } & (
  { sourceType: 'recording'; file: string } | { sourceType: 'speech'; text: string }
);

export function getTrackKey(sightId: string, language: Language): string {
  return `${language}/${sightId}`;
}

/** A language with neither a recording nor a text gets no track, never another language's. */
export function listAudioSources(sight: SightEntry, sourceData: SourceData): AudioSource[] {
  return sight.audioLanguages.flatMap((language): AudioSource[] => {
    const file = findRecordingPath(sourceData, sight.id, language);
    if (file) return [{ sightId: sight.id, language, sourceType: 'recording', file }];
    const text = getNarration(sight, language);
    return text ? [{ sightId: sight.id, language, sourceType: 'speech', text }] : [];
  });
}
