import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, Sheet, showToast } from '@/design-system';
import { moveItem } from '@/domain/trips/edits';
import { findRecord } from '@/domain/trips/stops';
import { getDayCount, getDayItems, type Trip, type TripItem } from '@/domain/trips/trip';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';
import { useRemoveItem, useReorderItem } from '@/hooks/useTripActions';
import { useEditTrip } from '@/hooks/useTrips';

import { ActionRow } from './ActionRow';
import { DayChoices } from './DayChoices';

interface ItemSheetProps {
  trip: Trip;
  item: TripItem;
  onClose: () => void;
}

/** The alternative to dragging. The sheet stays open, so that an item can move several steps. */
function OrderButtons({ trip, item }: Omit<ItemSheetProps, 'onClose'>): ReactElement | null {
  const { t } = useTranslator();
  const reorderItem = useReorderItem(trip.id);
  const total = getDayItems(trip, item.dayIndex).length;
  if (total === 1) return null;
  return (
    <>
      <AppText variant="caption" aria-live="polite">
        {t('trips.position', { number: item.order + 1, total })}
      </AppText>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          icon="arrow-up"
          label={t('trips.moveUp')}
          isInRow
          isDisabled={item.order === 0}
          onPress={() => reorderItem(item, item.order - 1)}
        />
        <Button
          icon="arrow-down"
          label={t('trips.moveDown')}
          isInRow
          isDisabled={item.order === total - 1}
          onPress={() => reorderItem(item, item.order + 1)}
        />
      </View>
    </>
  );
}

function MoveToDaySheet({ trip, item, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslator();
  const editTrip = useEditTrip(trip.id);

  function moveToDay(dayIndex: number): void {
    if (!editTrip((current) => moveItem(current, item.id, { dayIndex }))) return;
    onClose();
    showToast(t('trips.moved', { day: dayIndex + 1 }));
  }

  return (
    <Sheet title={t('trips.moveToDay')} onClose={onClose}>
      <DayChoices trip={trip} refs={[item]} icon="arrow-right" onSelect={moveToDay} />
    </Sheet>
  );
}

export function ItemSheet({ trip, item, onClose }: ItemSheetProps): ReactElement {
  const { t, localize } = useTranslator();
  const removeItem = useRemoveItem(trip.id);
  const record = findRecord(useCatalogue(), item);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  if (isChoosingDay) return <MoveToDaySheet trip={trip} item={item} onClose={onClose} />;

  function openScreen(path: string): void {
    onClose();
    router.push(path);
  }

  function handleRemove(): void {
    onClose();
    removeItem(item);
  }

  return (
    <Sheet title={localize((record ?? item).name)} onClose={onClose}>
      <OrderButtons trip={trip} item={item} />
      <View>
        {record && (
          <>
            <ActionRow
              icon="book-open"
              label={t('trips.openDetails')}
              onPress={() => openScreen(`/${item.refType}s/${item.refId}`)}
            />
            <ActionRow
              icon="corner-up-right"
              label={t('common.directions')}
              onPress={() => openScreen(`/map?${item.refType}Id=${item.refId}`)}
            />
          </>
        )}
        <ActionRow
          icon="edit-3"
          label={t(item.note === null ? 'trips.addNote' : 'trips.editNote')}
          onPress={() => openScreen(`/trips/${trip.id}/note?itemId=${item.id}`)}
        />
        {getDayCount(trip) > 1 && (
          <ActionRow
            icon="calendar"
            label={t('trips.moveToDay')}
            onPress={() => setIsChoosingDay(true)}
          />
        )}
        <ActionRow isDestructive icon="trash-2" label={t('trips.remove')} onPress={handleRemove} />
      </View>
    </Sheet>
  );
}
