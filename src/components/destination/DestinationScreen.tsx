import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import type { Destination } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { GeorgianName } from '@/components/common/GeorgianName';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PackControl } from '@/components/downloads/PackControl';
import { HeroScrollView } from '@/components/layout/HeroScrollView';
import { Screen } from '@/components/layout/Screen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { TourRow } from '@/components/tour/TourRow';
import { AppText, Chip, IconButton, SectionTitle } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useListedTours } from '@/hooks/useListedTours';
import { useTranslator } from '@/hooks/useTranslator';

import { DestinationMapPreview } from './DestinationMapPreview';

const GUIDE_SECTIONS = [
  { name: 'places', icon: 'coffee' },
  { name: 'sights', icon: 'map-pin' },
  { name: 'tips', icon: 'info' },
] as const;

function DestinationDetails({ destination }: { destination: Destination }): ReactElement {
  const { settings } = useApp().stores;
  const { t, lang } = useTranslator();
  const renderText = useCatalogueText();
  const tours = useListedTours(destination.id);
  useEffect(
    () => settings.setState({ lastDestinationId: destination.id }),
    [settings, destination.id],
  );
  return (
    <Screen isInTabs isEdgeToEdge>
      <HeroScrollView
        images={destination.images}
        title={destination.name}
        subtitle={[
          <GeorgianName key="georgian" name={destination.name} />,
          ...renderText(destination.tagline),
        ]}
        action={
          <IconButton
            icon="search"
            variant="overlay"
            label={t('common.search')}
            onPress={() => router.push('/search')}
          />
        }
      >
        <View className="gap-3">
          <OfflineBanner />
          <DestinationMapPreview destination={destination} />
          <View className="flex-row flex-wrap gap-1.5">
            {GUIDE_SECTIONS.map(({ name, icon }) => (
              <Chip
                key={name}
                icon={icon}
                label={t(`destination.${name}`)}
                className="grow"
                onPress={() => router.push(`/${name}?destinationId=${destination.id}`)}
              />
            ))}
          </View>
        </View>
        <SectionTitle title={t('destination.tours')} />
        {tours.map((tour) => (
          <TourRow key={tour.id} tour={tour} />
        ))}
        {tours.length === 0 && <AppText color="muted">{t('destination.noTours')}</AppText>}
        <SectionTitle title={t('destination.guideTitle')} />
        <AppText className="pb-3">{t('destination.guideBody')}</AppText>
        <PackControl packRef={{ packType: 'guide', ownerId: destination.id, lang }} />
      </HeroScrollView>
    </Screen>
  );
}

export function DestinationScreen({ destinationId }: { destinationId: string }): ReactElement {
  const destination = useCatalogue().destinations.get(destinationId);
  return destination ? (
    <DestinationDetails destination={destination} />
  ) : (
    <NotFoundScreen isInTabs />
  );
}
