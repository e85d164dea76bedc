import type { ReactElement } from 'react';

import { type Language, LANGUAGES } from '@ambavi/contract';

import { Chip, Sheet } from '@/design-system';
import { LANGUAGE_NAMES } from '@/domain/language';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { settings } = useApp().stores;
  const { t, lang: currentLanguage } = useTranslator();

  function selectLanguage(lang: Language): void {
    settings.setState({ lang });
    onClose();
  }

  return (
    <Sheet title={t('common.language')} onClose={onClose}>
      {LANGUAGES.map((lang) => (
        <Chip
          key={lang}
          label={LANGUAGE_NAMES[lang]}
          isSelected={lang === currentLanguage}
          onPress={() => selectLanguage(lang)}
        />
      ))}
    </Sheet>
  );
}
