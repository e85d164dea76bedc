import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tour } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Thumbnail } from '@/components/common/Thumbnail';
import { PackControl } from '@/components/downloads/PackControl';
import { AppText, Banner, Button, Icon, Row, Sheet } from '@/design-system';
import { isTourOwned } from '@/domain/access';
import { useOwnedProducts } from '@/hooks/useAccess';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePrice } from '@/hooks/usePrice';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { useTranslator } from '@/hooks/useTranslator';

const BENEFITS = [
  { icon: 'headphones', messageKey: 'purchase.autoPlayBenefit' },
  { icon: 'wifi-off', messageKey: 'purchase.offlineBenefit' },
  { icon: 'globe', messageKey: 'purchase.languageBenefit' },
] as const;

const STATUS_BANNERS = {
  pending: { icon: 'clock', tone: 'warning' },
  cancelled: { icon: 'info', tone: 'info' },
  unavailable: { icon: 'alert-circle', tone: 'error' },
  offline: { icon: 'wifi-off', tone: 'error' },
} as const;

function PurchaseBanner({ productId }: { productId: string }): ReactElement | null {
  const { t } = useTranslator();
  const isOnline = useIsOnline();
  const price = usePrice(productId);
  const status = useAppStore('purchases', (statuses) => statuses[productId]);
  if (!isOnline) return <Banner icon="wifi-off" message={t('tour.connectToBuy')} />;
  if (price.isError) {
    const action = { label: t('common.retry'), onPress: () => void price.refetch() };
    return <Banner icon="alert-circle" message={t('purchase.priceUnavailable')} action={action} />;
  }
  if (!status || status === 'buying') return null;
  return <Banner {...STATUS_BANNERS[status]} message={t(`purchase.${status}`)} />;
}

function PurchaseOffer({ tour }: { tour: Tour }): ReactElement {
  const { purchases } = useApp().controllers;
  const { t } = useTranslator();
  const renderText = useCatalogueText();
  const isOnline = useIsOnline();
  const price = usePrice(tour.productId);
  const isBuying = useAppStore('purchases', (statuses) => statuses[tour.productId] === 'buying');
  const { restorePurchases, isRestoring } = useRestorePurchases();
  return (
    <>
      <Row
        leading={<Thumbnail images={tour.images} />}
        title={renderText(tour.title)}
        caption={t('common.stopCount', { count: tour.stopIds.length })}
        trailing={<AppText variant="heading">{price.data}</AppText>}
      />
      <View className="gap-2.5 pb-2">
        {BENEFITS.map(({ icon, messageKey }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <Icon name={icon} size={18} color="accent" />
            <AppText variant="row" weight="regular" color="body" className="flex-1">
              {t(messageKey)}
            </AppText>
          </View>
        ))}
      </View>
      <PurchaseBanner productId={tour.productId} />
      <Button
        variant="primary"
        label={t('purchase.confirm')}
        isDisabled={!isOnline || price.isError}
        isBusy={isBuying || price.isLoading}
        onPress={() => void purchases.buy(tour.productId)}
      />
      <Button
        variant="plain"
        label={t('purchase.restore')}
        isDisabled={!isOnline}
        isBusy={isRestoring}
        onPress={restorePurchases}
      />
    </>
  );
}

export function PurchaseSheet({
  tour,
  onClose,
}: {
  tour: Tour;
  onClose: () => void;
}): ReactElement {
  const { t, lang } = useTranslator();
  const isOwned = isTourOwned(tour, useOwnedProducts());
  return (
    <Sheet title={t(isOwned ? 'purchase.ownedTitle' : 'purchase.title')} onClose={onClose}>
      {isOwned ? (
        <>
          <AppText className="pb-2">{t('purchase.ownedBody')}</AppText>
          <PackControl packRef={{ packType: 'tour', ownerId: tour.id, lang }} isPrimary />
          <Button variant="plain" label={t('purchase.done')} onPress={onClose} />
        </>
      ) : (
        <PurchaseOffer tour={tour} />
      )}
    </Sheet>
  );
}
