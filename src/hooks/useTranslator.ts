import { type Translator, translators } from '@/i18n/translator';

import { useAppStore } from './useAppStore';

export function useTranslator(): Translator {
  return translators[useAppStore('settings', (settings) => settings.lang)];
}
