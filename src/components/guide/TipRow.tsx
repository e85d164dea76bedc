import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Tip } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Icon, type IconName, IconTile, Row } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

const TIP_ICONS: Record<Tip['category'], IconName> = {
  arrival: 'map',
  transport: 'navigation',
  money: 'credit-card',
  connectivity: 'wifi',
  etiquette: 'users',
  food: 'coffee',
  safety: 'shield',
  seasons: 'sun',
  phrases: 'message-circle',
};

export function TipRow({ tip, locationText }: { tip: Tip; locationText?: string }): ReactElement {
  const { t } = useTranslator();
  const renderText = useCatalogueText();
  return (
    <Row
      leading={<IconTile icon={TIP_ICONS[tip.category]} color="body" />}
      title={renderText(tip.title)}
      caption={joinParts(t(`tipCategories.${tip.category}`), locationText)}
      trailing={<Icon name="chevron-right" size={18} color="muted" />}
      onPress={() => router.push(`/tips/${tip.id}`)}
    />
  );
}
