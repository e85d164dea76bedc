import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapPreview } from '@/components/map/MapPreview';
import { Button } from '@/design-system';
import type { Trip } from '@/domain/trips/trip';
import { useTranslator } from '@/hooks/useTranslator';
import { useShortenRoute } from '@/hooks/useTripActions';
import type { TripDay } from '@/hooks/useTripDay';

import { DayLayers, getDayCoordinates } from './DayLayers';
import { DayTotals } from './DayTotals';

interface DayOverviewProps {
  trip: Trip;
  dayIndex: number;
  day: TripDay;
}

/** The map and the totals above a day's list. */
export function DayOverview({ trip, dayIndex, day }: DayOverviewProps): ReactElement | null {
  const { t } = useTranslator();
  const { shortenRoute, isShortening } = useShortenRoute(trip, dayIndex);
  if (!day.destination) return null;
  return (
    <View className="gap-3 pt-3">
      <MapPreview
        destination={day.destination}
        coordinates={getDayCoordinates(day)}
        onPress={() => router.push(`/trips/${trip.id}/map?dayIndex=${dayIndex}`)}
      >
        <DayLayers day={day} />
      </MapPreview>
      {day.legs.length > 0 && (
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
          <DayTotals legs={day.legs} />
          {day.legs.length > 1 && (
            <Button
              variant="plain"
              label={t('trips.shorten')}
              isBusy={isShortening}
              className="-mx-2"
              onPress={shortenRoute}
            />
          )}
        </View>
      )}
    </View>
  );
}
