import type { Language } from '@ambavi/contract';

const SCRIPTS = ['Latin', 'Cyrillic', 'Georgian'] as const;
type Script = (typeof SCRIPTS)[number];

const LANGUAGE_SCRIPTS: Record<Language, Script> = { en: 'Latin', ru: 'Cyrillic', ka: 'Georgian' };
const LETTER_PATTERNS: Record<Script, RegExp> = {
  Latin: /\p{Script=Latin}/gu,
  Cyrillic: /\p{Script=Cyrillic}/gu,
  Georgian: /\p{Script=Georgian}/gu,
};
const SCRIPT_BOUNDARY_PATTERN =
  /\p{sc=Latin}[\p{sc=Cyrillic}\p{sc=Georgian}]|\p{sc=Cyrillic}[\p{sc=Latin}\p{sc=Georgian}]|\p{sc=Georgian}[\p{sc=Latin}\p{sc=Cyrillic}]/u;

function countLetters(text: string, script: Script): number {
  return text.match(LETTER_PATTERNS[script])?.length ?? 0;
}

/** Returns why `text` is not in the script of `language`, or `null`. Quoted foreign words pass. */
export function findScriptError(
  text: string,
  language: Language,
  isLatinAllowed: boolean,
): string | null {
  const expectedScript = LANGUAGE_SCRIPTS[language];
  const expectedCount = countLetters(text, expectedScript);
  const dominantScript = SCRIPTS.find(
    (script) =>
      script !== expectedScript &&
      !(script === 'Latin' && isLatinAllowed) &&
      countLetters(text, script) > expectedCount,
  );
  if (dominantScript) return `expected ${expectedScript} script, found mostly ${dominantScript}`;

  const mixedWord = text.split(/\s+/).find((word) => SCRIPT_BOUNDARY_PATTERN.test(word));
  return mixedWord ? `the word "${mixedWord}" mixes letters of two scripts` : null;
}
