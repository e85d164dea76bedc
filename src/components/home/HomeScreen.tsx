import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { LanguageSheet } from '@/components/common/LanguageSheet';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Thumbnail } from '@/components/common/Thumbnail';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { AppText, Button, Chip, Icon, Row, SectionTitle } from '@/design-system';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useRunningTour } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';

import { CatalogueStatus } from './CatalogueStatus';
import { DestinationCard } from './DestinationCard';

function SearchLink(): ReactElement {
  const { t } = useTranslator();
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/search')}
      className="min-h-12 flex-row items-center gap-2 rounded-card bg-control px-3 py-2 active:opacity-70"
    >
      <Icon name="search" color="muted" />
      <AppText variant="row" weight="regular" color="muted" className="flex-1">
        {t('home.searchPrompt')}
      </AppText>
    </Pressable>
  );
}

function RunningTourRow(): ReactElement | null {
  const { t } = useTranslator();
  const renderText = useCatalogueText();
  const tour = useRunningTour();
  if (!tour) return null;
  return (
    <Row
      leading={<Thumbnail images={tour.images} />}
      title={renderText(tour.title)}
      caption={t('home.tourInProgress')}
      captionColor="accent"
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={() => router.push('/player')}
    />
  );
}

export function HomeScreen(): ReactElement {
  const { t, lang } = useTranslator();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const destinations = [...useCatalogue().destinations.values()];
  const lastIndex = destinations.length - 1;
  return (
    <Screen isInTabs>
      <ScreenHeader
        title={t('home.title')}
        actions={
          <Chip
            icon="globe"
            label={lang.toUpperCase()}
            accessibilityLabel={`${t('common.language')}: ${lang.toUpperCase()}`}
            onPress={() => setIsChoosingLanguage(true)}
          />
        }
      />
      <ScreenScrollView>
        <View className="gap-3">
          <OfflineBanner />
          {destinations.length > 0 && <SearchLink />}
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              icon="download"
              label={t('home.myDownloads')}
              isInRow
              onPress={() => router.navigate('/downloads')}
            />
            <Button
              icon="calendar"
              label={t('home.myTrips')}
              isInRow
              onPress={() => router.navigate('/trips')}
            />
          </View>
          <RunningTourRow />
        </View>
        {destinations.length === 0 ? (
          <CatalogueStatus />
        ) : (
          <>
            <SectionTitle title={t('home.destinations')} />
            <View className="flex-row flex-wrap gap-3">
              {destinations.map((destination, index) => (
                <DestinationCard
                  key={destination.id}
                  destination={destination}
                  isWide={index === 0 || (index === lastIndex && index % 2 === 1)}
                />
              ))}
            </View>
          </>
        )}
      </ScreenScrollView>
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </Screen>
  );
}
