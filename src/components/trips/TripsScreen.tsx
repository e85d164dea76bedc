import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Thumbnail } from '@/components/common/Thumbnail';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/ScreenScrollView';
import { AppText, Button, EmptyState, Icon, IconTile, Row } from '@/design-system';
import { findStops, isSight } from '@/domain/trips/stops';
import type { Trip } from '@/domain/trips/trip';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';
import { useTrips } from '@/hooks/useTrips';

import { formatTripSize } from './tripText';

function TripRow({ trip }: { trip: Trip }): ReactElement {
  const { t, formatDateRange } = useTranslator();
  const firstSight = findStops(useCatalogue(), trip.items)
    .map((stop) => stop.record)
    .find(isSight);
  return (
    <Row
      leading={firstSight ? <Thumbnail images={firstSight.images} /> : <IconTile icon="calendar" />}
      title={trip.name}
      caption={formatDateRange(trip.startDate, trip.endDate)}
      captionColor="body"
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={() => router.push(`/trips/${trip.id}`)}
    >
      <AppText variant="caption">{formatTripSize(trip, t)}</AppText>
    </Row>
  );
}

export function TripsScreen(): ReactElement {
  const { t } = useTranslator();
  const trips = useTrips();
  const newTripButton = (
    <Button
      variant="primary"
      icon="plus"
      label={t('trips.newTrip')}
      className="min-w-52"
      onPress={() => router.push('/trips/new')}
    />
  );
  return (
    <Screen isInTabs>
      <ScreenHeader title={t('trips.title')} />
      <FlatList
        data={trips}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item }) => <TripRow trip={item} />}
        ListEmptyComponent={
          <EmptyState picture="mountains" title={t('trips.emptyTitle')} body={t('trips.emptyBody')}>
            {newTripButton}
          </EmptyState>
        }
      />
      {trips.length > 0 && <View className="px-screen pb-7 pt-2">{newTripButton}</View>}
    </Screen>
  );
}
