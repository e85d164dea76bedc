import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { BackButton } from '@/components/layout/BackButton';
import { Screen } from '@/components/layout/Screen';
import { DestinationMap, type DestinationMapHandle } from '@/components/map/DestinationMap';
import { MapOverlay } from '@/components/map/MapOverlay';
import { RecentreButton, STREET_ZOOM } from '@/components/map/RecentreButton';
import { UserDot } from '@/components/map/UserDot';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { AppText, IconButton } from '@/design-system';
import type { Trip } from '@/domain/trips/trip';
import { usePositionSampling } from '@/hooks/usePositionSampling';
import { useTranslator } from '@/hooks/useTranslator';
import { useTripDay } from '@/hooks/useTripDay';

import { DayLayers, getDayCoordinates } from './DayLayers';
import { DayTotals } from './DayTotals';
import { formatDayTitle } from './tripText';

const PADDING = { top: 110, bottom: 56, horizontal: 48 };

export function DayMapScreen({ trip, dayIndex }: { trip: Trip; dayIndex: number }): ReactElement {
  const translator = useTranslator();
  const mapRef = useRef<DestinationMapHandle>(null);
  const day = useTripDay(trip, dayIndex);
  usePositionSampling();
  if (!day.destination) return <NotFoundScreen />;
  const coordinates = getDayCoordinates(day);
  return (
    <Screen
      isEdgeToEdge
      footer={
        <View className="gap-0.5 pb-1">
          <AppText variant="row" role="heading">
            {formatDayTitle(trip, dayIndex, translator)}
          </AppText>
          {day.legs.length > 0 && <DayTotals legs={day.legs} />}
        </View>
      }
    >
      <DestinationMap
        ref={mapRef}
        destination={day.destination}
        initialCoordinates={coordinates}
        padding={PADDING}
      >
        <DayLayers day={day} />
        <UserDot />
      </DestinationMap>
      <MapOverlay
        topLeft={<BackButton isOverlay />}
        buttons={
          <>
            <IconButton
              icon="maximize"
              variant="overlay"
              label={translator.t('trips.showWholeDay')}
              onPress={() => mapRef.current?.fit(coordinates)}
            />
            <RecentreButton onRecentre={(fix) => mapRef.current?.centerOn(fix, STREET_ZOOM)} />
          </>
        }
        bottomInset={0}
      />
    </Screen>
  );
}
