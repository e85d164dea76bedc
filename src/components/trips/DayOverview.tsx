import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MapPreview } from '@/components/map/MapPreview';
import { Button } from '@/design-system';
import type { Trip } from '@/domain/trips/trip';
import { useTranslator } from '@/hooks/useTranslator';
import { useShortenRoute } from '@/hooks/useTripActions';
import type { TripDay } from '@/hooks/useTripDay';

import { DayLayers, getDayCoordinates } from './DayLayers';
import { DayTotals } from './DayTotals';

const MAP_HEIGHT_FRACTION = 0.23;

interface DayOverviewProps {
  trip: Trip;
  dayIndex: number;
  day: TripDay;
}

/** The map and the totals above a day's list. */
export function DayOverview({ trip, dayIndex, day }: DayOverviewProps): ReactElement | null {
  const { t } = useTranslator();
  const { shortenRoute, isShortening } = useShortenRoute(trip, dayIndex);
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  if (!day.destination) return null;
  return (
    <View className="gap-3 pb-1 pt-3">
      <MapPreview
        destination={day.destination}
        height={mapHeight}
        coordinates={getDayCoordinates(day)}
        onPress={() => router.push(`/trips/${trip.id}/map?dayIndex=${dayIndex}`)}
      >
        <DayLayers day={day} />
      </MapPreview>
      {day.legs.length > 0 && (
        <DayTotals
          legs={day.legs}
          action={
            day.legs.length > 1 && (
              <Button
                variant="plain"
                label={t('trips.shorten')}
                isBusy={isShortening}
                className="-mx-2"
                onPress={shortenRoute}
              />
            )
          }
        />
      )}
    </View>
  );
}
