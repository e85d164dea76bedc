import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { createItems } from '@/controllers/trips/tripCommands';
import { AppText, Button, Chip, Sheet, showToast } from '@/design-system';
import { addItems } from '@/domain/trips/edits';
import { getRefKey, type ItemRef, type Trip } from '@/domain/trips/trip';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';
import { useEditTrip, useTrips } from '@/hooks/useTrips';

import { DayChoices } from './DayChoices';

interface AddToTripSheetProps {
  items: ItemRef[];
  onClose: () => void;
}

function TripDays({ trip, items, onClose }: AddToTripSheetProps & { trip: Trip }): ReactElement {
  const { stores } = useApp();
  const { t } = useTranslator();
  const editTrip = useEditTrip(trip.id);

  function addToDay(dayIndex: number): void {
    if (!editTrip((current) => addItems(current, dayIndex, createItems(stores, items)))) return;
    onClose();
    showToast(t('trips.added', { name: trip.name, day: dayIndex + 1 }), {
      action: {
        label: t('trips.open'),
        onPress: () => router.push(`/trips/${trip.id}?dayIndex=${dayIndex}`),
      },
    });
  }

  return <DayChoices trip={trip} refs={items} icon="plus" onSelect={addToDay} />;
}

/** Adds `items` to a day of a trip, or opens the form of a new trip that starts with them. */
export function AddToTripSheet({ items, onClose }: AddToTripSheetProps): ReactElement {
  const { t } = useTranslator();
  const trips = useTrips();
  const [selectedTripId, setSelectedTripId] = useState<string | null>(null);
  const [lastEditedTrip] = [...trips].sort((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
  const selectedTrip = trips.find((trip) => trip.id === selectedTripId) ?? lastEditedTrip;

  function openNewTripForm(): void {
    onClose();
    router.push({ pathname: '/trips/new', params: { items: items.map(getRefKey).join() } });
  }

  return (
    <Sheet title={t('trips.addTitle')} onClose={onClose}>
      {selectedTrip ? (
        <>
          <View className="flex-row flex-wrap gap-2">
            {trips.map((trip) => (
              <Chip
                key={trip.id}
                label={trip.name}
                isSelected={trip === selectedTrip}
                onPress={() => setSelectedTripId(trip.id)}
              />
            ))}
            <Chip icon="plus" label={t('trips.newTrip')} onPress={openNewTripForm} />
          </View>
          <TripDays trip={selectedTrip} items={items} onClose={onClose} />
        </>
      ) : (
        <>
          <AppText className="pb-2">{t('trips.addFirstTrip')}</AppText>
          <Button
            variant="primary"
            icon="plus"
            label={t('trips.newTrip')}
            onPress={openNewTripForm}
          />
        </>
      )}
    </Sheet>
  );
}
