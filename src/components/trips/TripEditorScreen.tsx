import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/ScreenScrollView';
import { AppText, Button, EmptyState } from '@/design-system';
import type { Trip } from '@/domain/trips/trip';
import { useTranslator } from '@/hooks/useTranslator';
import { useReorderItem } from '@/hooks/useTripActions';
import { useTripDay, useTripRouteSync } from '@/hooks/useTripDay';
import { joinParts } from '@/i18n/formatters';

import { DayChips } from './DayChips';
import { DayOverview } from './DayOverview';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { MissingPacks } from './MissingPacks';
import { TripMenu } from './TripMenu';
import { formatTripSize } from './tripText';

const OPAQUE_CELL = { opacity: 1 };

/** Leaves horizontal swipes to the day chips and the back gesture. */
function createVerticalPan(): PanGesture {
  return Gesture.Pan().activeOffsetY([-8, 8]).failOffsetX([-16, 16]);
}

interface TripEditorScreenProps {
  trip: Trip;
  dayIndex: number;
}

export function TripEditorScreen({ trip, dayIndex }: TripEditorScreenProps): ReactElement {
  const { t, formatDateRange } = useTranslator();
  const day = useTripDay(trip, dayIndex);
  const reorderItem = useReorderItem(trip.id);
  const [panGesture] = useState(createVerticalPan);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const openItem = trip.items.find((item) => item.id === openItemId);
  useTripRouteSync(trip, dayIndex);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const item = day.items[from];
    if (item) reorderItem(item, to);
  }

  return (
    <Screen
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t('trips.addStop')}
          onPress={() => router.push(`/trips/${trip.id}/add?dayIndex=${dayIndex}`)}
        />
      }
    >
      <ScreenHeader hasBackButton title={trip.name} actions={<TripMenu trip={trip} />} />
      <ReorderableList
        data={day.items}
        keyExtractor={(item) => item.id}
        panGesture={panGesture}
        cellAnimations={OPAQUE_CELL}
        onReorder={handleReorder}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item }) => (
          <ItemRow
            item={item}
            leg={day.legs.find((leg) => leg.from.item === item)}
            onPress={() => setOpenItemId(item.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <AppText variant="caption" className="pb-3">
              {joinParts(formatDateRange(trip.startDate, trip.endDate), formatTripSize(trip, t))}
            </AppText>
            <DayChips
              trip={trip}
              selectedDayIndex={dayIndex}
              onSelect={(index) => router.setParams({ dayIndex: String(index) })}
            />
            <DayOverview trip={trip} dayIndex={dayIndex} day={day} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            picture="city"
            title={t('trips.emptyDayTitle')}
            body={t('trips.emptyDayBody')}
          />
        }
        ListFooterComponent={<MissingPacks trip={trip} />}
      />
      {openItem && <ItemSheet trip={trip} item={openItem} onClose={() => setOpenItemId(null)} />}
    </Screen>
  );
}
