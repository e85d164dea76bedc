import { type ReactElement, useState } from 'react';
import { FlatList, ScrollView } from 'react-native';

import { getDistanceM } from '@ambavi/contract';

import { SCREEN_CONTENT_STYLE } from '@/components/layout/ScreenScrollView';
import { Chip, SCREEN_MARGIN, SectionTitle } from '@/design-system';
import { getRecordRef } from '@/domain/trips/stops';
import { findLatestStop, suggestStops } from '@/domain/trips/suggestions';
import { getDayItems, getRefKey, shiftDate, type Trip } from '@/domain/trips/trip';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useListedTours } from '@/hooks/useListedTours';
import { useTranslator } from '@/hooks/useTranslator';

import { RecordCandidateRow, TourCandidateRow } from './CandidateRow';

/** Keeps the tours, which then follow the list, within reach. */
const MAX_NEARBY_COUNT = 20;

interface SuggestionsProps {
  trip: Trip;
  dayIndex: number;
}

/** An empty day starts with a destination's tours; a started day, with what is near its end. */
export function Suggestions({ trip, dayIndex }: SuggestionsProps): ReactElement {
  const catalogue = useCatalogue();
  const { t, localize, formatDistance } = useTranslator();
  const lastDestinationId = useAppStore('settings', (settings) => settings.lastDestinationId);
  // Read once, so that the list does not reorder under the user's finger as they add to the day.
  const [initialTrip] = useState(trip);
  const latestStop = findLatestStop(catalogue, initialTrip, dayIndex);
  const [destinations] = useState(() => {
    const firstId = latestStop?.destinationId ?? lastDestinationId;
    return [...catalogue.destinations.values()].sort(
      (first, second) => Number(second.id === firstId) - Number(first.id === firstId),
    );
  });
  const [destinationId, setDestinationId] = useState(destinations[0]?.id ?? '');
  const isDayStarted = getDayItems(initialTrip, dayIndex).length > 0;
  const origin =
    isDayStarted && latestStop?.destinationId === destinationId ? latestStop : undefined;
  const date = shiftDate(trip.startDate, dayIndex);
  const records = suggestStops(catalogue, { destinationId, date, origin });
  const tours = useListedTours(destinationId);

  const tourSection = tours.length > 0 && (
    <>
      <SectionTitle title={t('trips.wholeTours')} />
      {tours.map((tour) => (
        <TourCandidateRow key={tour.id} trip={trip} dayIndex={dayIndex} tour={tour} />
      ))}
    </>
  );

  return (
    <FlatList
      data={origin ? records.slice(0, MAX_NEARBY_COUNT) : records}
      keyExtractor={(record) => getRefKey(getRecordRef(record))}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => (
        <RecordCandidateRow
          trip={trip}
          dayIndex={dayIndex}
          record={item}
          locationText={origin && formatDistance(getDistanceM(origin, item))}
        />
      )}
      ListHeaderComponent={
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={{ marginHorizontal: -SCREEN_MARGIN }}
            contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
          >
            {destinations.map(({ id, name }) => (
              <Chip
                key={id}
                label={localize(name)}
                isSelected={id === destinationId}
                onPress={() => setDestinationId(id)}
              />
            ))}
          </ScrollView>
          {!origin && tourSection}
          <SectionTitle
            title={
              origin
                ? t('trips.nearStop', { name: localize(origin.name) })
                : t('trips.sightsAndPlaces')
            }
          />
        </>
      }
      ListFooterComponent={<>{origin && tourSection}</>}
    />
  );
}
