import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { LocalizedText } from '@ambavi/contract';

import { AppText, Icon, Row, Sheet, Title } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';
import { translators } from '@/i18n/translator';

/** Opens the Georgian name in large letters, with a request that a driver can read. */
export function DriverCardRow({ name }: { name: LocalizedText }): ReactElement | null {
  const { t, lang, localize } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  if (lang === 'ka' || !name.ka) return null;
  return (
    <>
      <Row
        leading={<Icon name="message-square" color="muted" />}
        title={t('sight.showDriver')}
        caption={name.ka}
        trailing={<Icon name="chevron-right" size={18} color="muted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sight.showDriver')} onClose={() => setIsOpen(false)}>
          <View className="gap-2 py-6">
            <AppText variant="heading" color="accent">
              {translators.ka.t('sight.driverRequest')}
            </AppText>
            <Title isLarge text={name.ka} />
          </View>
          <AppText variant="caption">{`${t('sight.driverRequest')} ${localize(name)}`}</AppText>
        </Sheet>
      )}
    </>
  );
}
