import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button, EmptyState } from '@/design-system';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useRunningTour } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';

import { TourMap } from './TourMap';
import { TourSheet } from './TourSheet';

/** The collapsed sheet's height until it is measured. */
const INITIAL_SHEET_HEIGHT_PT = 180;

function NoTourScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState picture="city" title={t('session.noTourTitle')} body={t('session.noTourBody')}>
          <Button
            variant="primary"
            label={t('common.goHome')}
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

export function TourPlayerScreen(): ReactElement {
  const tour = useRunningTour();
  const destination = useCatalogue().destinations.get(tour?.destinationId ?? '');
  const [sheetHeight, setSheetHeight] = useState(INITIAL_SHEET_HEIGHT_PT);
  if (!tour || !destination) return <NoTourScreen />;
  return (
    <View key={tour.id} className="flex-1 bg-background">
      <TourMap tour={tour} destination={destination} sheetHeight={sheetHeight} />
      <TourSheet
        tour={tour}
        collapsedHeight={sheetHeight}
        onCollapsedHeightChange={setSheetHeight}
      />
    </View>
  );
}
