import { type Language, languageSchema, type LocalizedText } from '@ambavi/contract';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ru: 'Русский',
  ka: 'ქართული',
};

export function getDefaultLanguage(deviceLanguageCode: string | null): Language {
  return languageSchema.catch('en').parse(deviceLanguageCode);
}

export function localizeText(text: LocalizedText, lang: Language): string {
  return text[lang] || text.en;
}

/** Whether `localizeText` shows English because `lang` is missing. */
export function isFallbackText(text: LocalizedText, lang: Language): boolean {
  return !text[lang];
}
