import { I18n } from 'i18n-js';

import { type Language, LANGUAGES, type LocalizedText } from '@ambavi/contract';

import { localizeText } from '@/domain/language';

import { createFormatters, type Formatters } from './formatters';
import * as messageGroups from './messages';

type MessageGroups = typeof messageGroups;

export type MessageKey = {
  [Group in keyof MessageGroups]: `${Group}.${keyof MessageGroups[Group]['en'] & string}`;
}[keyof MessageGroups];

/** A `count` value selects the plural form. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export interface Translator extends Formatters {
  lang: Language;
  t: Translate;
  /** Returns a catalogue text in `lang`, or else in English. */
  localize: (text: LocalizedText) => string;
}

function getRussianPluralForm(count: number): 'one' | 'few' | 'many' {
  const lastDigit = count % 10;
  const isTeen = Math.floor(count / 10) % 10 === 1;
  if (isTeen || lastDigit === 0 || lastDigit > 4) return 'many';
  return lastDigit === 1 ? 'one' : 'few';
}

function collectMessages(lang: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(messageGroups).map(([name, group]) => [name, group[lang]]),
  );
}

const i18n = new I18n(Object.fromEntries(LANGUAGES.map((lang) => [lang, collectMessages(lang)])));
i18n.pluralization.register('ru', (_i18n, count) => [getRussianPluralForm(count)]);
// One pass, so that a placeholder typed into a trip name is not substituted in turn.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => String(values[name]));

function createTranslator(lang: Language): Translator {
  const t: Translate = (key, values) => i18n.t(key, { ...values, locale: lang });
  return { lang, t, localize: (text) => localizeText(text, lang), ...createFormatters(lang, t) };
}

export const translators: Record<Language, Translator> = {
  en: createTranslator('en'),
  ru: createTranslator('ru'),
  ka: createTranslator('ka'),
};
