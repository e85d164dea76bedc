import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { CatalogueImage, Tour } from '@ambavi/contract';

import { CatalogueParagraphs } from '@/components/common/CatalogueText';
import { PackControl } from '@/components/downloads/PackControl';
import { HeroScrollView } from '@/components/layout/HeroScrollView';
import { Screen } from '@/components/layout/Screen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { AddToTripSheet } from '@/components/trips/AddToTripSheet';
import { AppText, IconButton, SectionTitle } from '@/design-system';
import { getSightAccess, isTourOwned } from '@/domain/access';
import { getTourStops } from '@/domain/catalogue';
import { useOwnedProducts } from '@/hooks/useAccess';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';

import { BuyFooter } from './BuyFooter';
import { PurchaseSheet } from './PurchaseSheet';
import { StartTourButton } from './StartTourButton';
import { StopRow } from './StopRow';
import { TourMapPreview } from './TourMapPreview';
import { TourMetrics } from './TourMetrics';

function removeRepeatedImages(images: CatalogueImage[]): CatalogueImage[] {
  return [...new Map(images.map((image) => [image.url, image])).values()];
}

function TourDetails({ tour }: { tour: Tour }): ReactElement {
  const { t, lang } = useTranslator();
  const catalogue = useCatalogue();
  const ownedProducts = useOwnedProducts();
  const isOwned = isTourOwned(tour, ownedProducts);
  const [openSheet, setOpenSheet] = useState<'purchase' | 'addToTrip' | null>(null);
  const stops = getTourStops(catalogue, tour);
  const stopImages = stops
    .filter((stop) => getSightAccess(stop.id, catalogue, ownedProducts) !== 'locked')
    .flatMap((stop) => stop.images.slice(0, 1));
  return (
    <Screen
      isEdgeToEdge
      footer={
        isOwned ? (
          <StartTourButton tour={tour} />
        ) : (
          <BuyFooter tour={tour} onBuy={() => setOpenSheet('purchase')} />
        )
      }
    >
      <HeroScrollView
        images={removeRepeatedImages([...tour.images, ...stopImages])}
        title={tour.title}
        action={
          <IconButton
            icon="calendar"
            variant="overlay"
            label={t('common.addToTrip')}
            onPress={() => setOpenSheet('addToTrip')}
          />
        }
        subtitle={
          isOwned
            ? [
                `${t(`themes.${tour.theme}`)} · `,
                <AppText key="owned" variant="caption" weight="semibold" color="accent">
                  {t('tour.owned')}
                </AppText>,
              ]
            : t(`themes.${tour.theme}`)
        }
      >
        <View className="gap-4">
          <TourMetrics tour={tour} />
          {isOwned ? (
            <PackControl packRef={{ packType: 'tour', ownerId: tour.id, lang }} />
          ) : (
            <View className="h-px bg-border" />
          )}
          <CatalogueParagraphs text={tour.description} />
        </View>
        <SectionTitle title={t('tour.stops')} />
        {stops.map((stop, index) => (
          <StopRow key={stop.id} sight={stop} number={index + 1} />
        ))}
        <SectionTitle title={t('tour.route')} />
        <TourMapPreview tour={tour} />
      </HeroScrollView>
      {openSheet === 'purchase' && <PurchaseSheet tour={tour} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'addToTrip' && (
        <AddToTripSheet
          items={stops.map(({ id }) => ({ refType: 'sight', refId: id }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

export function TourScreen({ tourId }: { tourId: string }): ReactElement {
  const tour = useCatalogue().tours.get(tourId);
  return tour ? <TourDetails tour={tour} /> : <NotFoundScreen />;
}
