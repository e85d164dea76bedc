import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Tour } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Thumbnail } from '@/components/common/Thumbnail';
import { PackBadge } from '@/components/downloads/PackBadge';
import { AppText, Icon, Row } from '@/design-system';
import { isTourOwned } from '@/domain/access';
import { useOwnedProducts } from '@/hooks/useAccess';
import { usePrice } from '@/hooks/usePrice';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

function TourPrice({ productId }: { productId: string }): ReactElement {
  const price = usePrice(productId).data;
  return price ? (
    <AppText variant="row">{price}</AppText>
  ) : (
    <Icon name="lock" size={16} color="muted" />
  );
}

export function TourRow({ tour }: { tour: Tour }): ReactElement {
  const { t, lang, formatDuration } = useTranslator();
  const renderText = useCatalogueText();
  const isOwned = isTourOwned(tour, useOwnedProducts());
  return (
    <Row
      leading={<Thumbnail images={tour.images} />}
      title={renderText(tour.title)}
      caption={joinParts(t(`themes.${tour.theme}`), formatDuration(tour.durationMin))}
      trailing={
        isOwned ? (
          <AppText variant="caption" weight="semibold" color="accent">
            {t('tour.owned')}
          </AppText>
        ) : (
          <TourPrice productId={tour.productId} />
        )
      }
      onPress={() => router.push(`/tours/${tour.id}`)}
    >
      <PackBadge packRef={{ packType: 'tour', ownerId: tour.id, lang }} />
    </Row>
  );
}
