import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { CatalogueImage } from '@ambavi/contract';

import { AppText, Icon } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

export function PictureCredit({ credit }: Pick<CatalogueImage, 'credit'>): ReactElement {
  const { device } = useApp().services;
  const { t } = useTranslator();
  if (!credit) {
    return (
      <AppText variant="caption" className="py-3">
        {t('sight.illustration')}
      </AppText>
    );
  }
  return (
    <Pressable
      role="link"
      onPress={() => void device.openUrl(credit.sourceUrl)}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <AppText variant="caption" className="shrink">
        {t('sight.photoCredit', credit)}
      </AppText>
      <Icon name="external-link" size={13} color="muted" />
    </Pressable>
  );
}
