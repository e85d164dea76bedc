import type { ReactElement } from 'react';

import type { Tour } from '@ambavi/contract';

import { AppText, Button } from '@/design-system';
import { getTourStops } from '@/domain/catalogue';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePrice } from '@/hooks/usePrice';
import { useTranslator } from '@/hooks/useTranslator';

export function BuyFooter({ tour, onBuy }: { tour: Tour; onBuy: () => void }): ReactElement {
  const { t, lang } = useTranslator();
  const isOnline = useIsOnline();
  const price = usePrice(tour.productId).data;
  const trackCount = getTourStops(useCatalogue(), tour).filter((stop) => stop.audio[lang]).length;

  function getNote(): string {
    if (tour.isWithdrawn) return t('tour.withdrawn');
    if (!isOnline) return t('tour.connectToBuy');
    return trackCount > 0 ? t('tour.audioCoverage', { count: trackCount }) : t('tour.audioPending');
  }

  const canBuy = isOnline && !tour.isWithdrawn;
  return (
    <>
      <Button
        variant="primary"
        label={price ? t('tour.buyForPrice', { price }) : t('tour.buy')}
        isDisabled={!canBuy}
        onPress={onBuy}
      />
      <AppText variant="caption" color={canBuy ? 'muted' : 'warning'} className="text-center">
        {getNote()}
      </AppText>
    </>
  );
}
