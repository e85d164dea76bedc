import { LANGUAGES, type Language } from '@ambavi/contract';

import { type Content, type SightEntry, collectStopIds } from '../content/content.ts';
import { type ContentError, type RecordSource, createFieldError } from '../content/contentError.ts';
import { findDuplicates } from './findDuplicates.ts';

interface WordLimit {
  subject: string;
  min: number;
  max: number;
}

const STOP_LIMIT: WordLimit = { subject: 'a tour stop', min: 130, max: 200 };
const SIGHT_LIMIT: WordLimit = { subject: 'a sight outside tours', min: 50, max: 100 };
const TOUR_LIMIT: WordLimit = { subject: 'a tour', min: 25, max: 70 };
const PLACE_LIMIT: WordLimit = { subject: 'a place', min: 15, max: 50 };
const TIP_LIMIT: WordLimit = { subject: 'a tip', min: 30, max: 110 };
/** Russian and Georgian have no articles and fewer prepositions, so they need fewer words. */
const TRANSLATION_MIN_RATIO = 0.6;
/** A shorter fragment is usually an abbreviation that ends in a full stop. */
const MIN_SENTENCE_WORD_COUNT = 3;

function listWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word));
}

function checkLength(
  source: RecordSource,
  fieldPath: [string, Language],
  text: string | undefined,
  { subject, min, max }: WordLimit,
): ContentError[] {
  if (text === undefined) return [];
  const wordCount = listWords(text).length;
  const minCount = fieldPath[1] === 'en' ? min : Math.round(min * TRANSLATION_MIN_RATIO);
  if (wordCount >= minCount && wordCount <= max) return [];
  const message = `has ${wordCount} words; ${subject} needs ${minCount} to ${max}`;
  return [createFieldError(source, fieldPath, message)];
}

function checkLengths(content: Content, hasInvalidTour: boolean): ContentError[] {
  const stopIds = collectStopIds(content);
  // The stops of an invalid tour file are unknown, so a sight with a stop's length counts as one.
  function isStop({ id, description }: SightEntry): boolean {
    return (
      stopIds.has(id) || (hasInvalidTour && listWords(description.en).length > SIGHT_LIMIT.max)
    );
  }
  return [
    ...content.sights.flatMap((sight) => {
      const limit = isStop(sight) ? STOP_LIMIT : SIGHT_LIMIT;
      return LANGUAGES.flatMap((language) =>
        checkLength(sight.source, ['description', language], sight.description[language], limit),
      );
    }),
    ...content.tours.flatMap(({ source, description }) =>
      checkLength(source, ['description', 'en'], description.en, TOUR_LIMIT),
    ),
    ...content.places.flatMap(({ source, description }) =>
      checkLength(source, ['description', 'en'], description.en, PLACE_LIMIT),
    ),
    ...content.tips.flatMap(({ source, body }) =>
      checkLength(source, ['body', 'en'], body.en, TIP_LIMIT),
    ),
  ];
}

function checkReusedSentences(sights: SightEntry[], language: Language): ContentError[] {
  const sentences = sights.flatMap((sight) =>
    (sight.description[language] ?? '')
      .split(/(?<=[.!?…]["”“»]?)\s+/)
      .filter((text) => listWords(text).length >= MIN_SENTENCE_WORD_COUNT)
      .map((text) => ({ sight, text })),
  );
  return findDuplicates(sentences, ({ text }) => text.toLowerCase().replace(/[\p{P}\s]/gu, ''))
    .filter(({ duplicate, original }) => duplicate.sight !== original.sight)
    .map(({ duplicate, original }) =>
      createFieldError(
        duplicate.sight.source,
        ['description', language],
        `reuses the sentence "${duplicate.text}" from sight "${original.sight.id}"`,
      ),
    );
}

export function checkTexts(
  content: Content,
  { hasInvalidTour }: { hasInvalidTour: boolean },
): ContentError[] {
  return [
    ...checkLengths(content, hasInvalidTour),
    ...LANGUAGES.flatMap((language) => checkReusedSentences(content.sights, language)),
  ];
}
