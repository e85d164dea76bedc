import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tour } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { navigateBack } from '@/components/layout/BackButton';
import { AppText, Button, Metrics } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { usePlayedStopIds } from '@/hooks/usePlayedStopIds';
import { useTranslator } from '@/hooks/useTranslator';

export function TourSummary({ tour }: { tour: Tour }): ReactElement {
  const { tourSession } = useApp().controllers;
  const { t, formatDistance } = useTranslator();
  const renderText = useCatalogueText();
  const stopCount = tour.stopIds.length;
  const playedCount = usePlayedStopIds(tour).length;

  function finishTour(): void {
    navigateBack();
    tourSession.end();
  }

  function showPlaces(): void {
    router.dismissTo(`/places?destinationId=${tour.destinationId}`);
    tourSession.end();
  }

  return (
    <View className="gap-3 pt-2">
      <View>
        <AppText variant="heading" color="accent" role="heading">
          {t('session.completeTitle')}
        </AppText>
        <AppText variant="caption" color="body">
          {renderText(tour.title)}
        </AppText>
      </View>
      <Metrics
        items={[
          { value: String(stopCount), caption: t('tour.stopsCaption', { count: stopCount }) },
          {
            value: String(playedCount),
            caption: t('session.storiesHeard', { count: playedCount }),
          },
          { value: formatDistance(tour.distanceM), caption: t(`tour.${tour.travelMode}`) },
        ]}
      />
      <Button variant="primary" label={t('session.finish')} onPress={finishTour} />
      <Button icon="coffee" label={t('session.findPlaces')} onPress={showPlaces} />
    </View>
  );
}
