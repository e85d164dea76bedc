import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalizedText } from '@ambavi/contract';

import { AppText } from '@/design-system';
import { isFallbackText } from '@/domain/language';
import { useTranslator } from '@/hooks/useTranslator';

/** The small "EN" after a text that is missing in the chosen language. Goes inside an `AppText`. */
export function FallbackMark({ text }: { text: LocalizedText }): ReactElement | null {
  const { lang, t } = useTranslator();
  if (!isFallbackText(text, lang)) return null;
  return (
    <AppText variant="micro" color="warning" aria-label={t('common.shownInEnglish')}>
      {'\u00A0\u00A0EN'}
    </AppText>
  );
}

/** Returns the children of an `AppText`, or a `Row`'s title, that show a catalogue text. */
export function useCatalogueText(): (text: LocalizedText) => [string, ReactElement] {
  const { localize } = useTranslator();
  return (text) => [localize(text), <FallbackMark key="mark" text={text} />];
}

/** A long catalogue text. Blank lines separate its paragraphs. */
export function CatalogueParagraphs({ text }: { text: LocalizedText }): ReactElement {
  const { localize } = useTranslator();
  return (
    <View className="gap-3">
      {localize(text)
        .split(/\n{2,}/)
        .map((paragraph, index) => (
          <AppText key={index} selectable>
            {paragraph}
            {index === 0 && <FallbackMark text={text} />}
          </AppText>
        ))}
    </View>
  );
}
