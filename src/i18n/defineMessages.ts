import type { Language } from '@ambavi/contract';

interface PluralMessage {
  one: string;
  other: string;
}

interface RussianPluralMessage {
  one: string;
  few: string;
  many: string;
}

type EnglishMessages = Record<string, string | PluralMessage>;

/** Georgian nouns stay singular after a number, so a Georgian message has one form. */
interface Messages<English extends EnglishMessages> extends Record<Language, object> {
  en: English;
  ru: { [Key in keyof English]: English[Key] extends string ? string : RussianPluralMessage };
  ka: Record<keyof English, string>;
}

/** Types the Russian and Georgian messages against the English ones. */
export function defineMessages<English extends EnglishMessages>(
  messages: Messages<English>,
): Messages<English> {
  return messages;
}
