import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tour } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Thumbnail } from '@/components/common/Thumbnail';
import { createItems } from '@/controllers/trips/tripCommands';
import { AppText, Icon, Row } from '@/design-system';
import { addItems } from '@/domain/trips/edits';
import { getRecordRef, type StopRecord } from '@/domain/trips/stops';
import { findNewRefs, getDayItems, getRefKey, type ItemRef, type Trip } from '@/domain/trips/trip';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';
import { useRemoveItem } from '@/hooks/useTripActions';
import { useEditTrip } from '@/hooks/useTrips';
import { joinParts } from '@/i18n/formatters';

import { formatRecordType, RecordThumbnail } from './recordParts';

interface CandidateRowProps {
  trip: Trip;
  dayIndex: number;
  /** Where it is: a destination's name or a distance. */
  locationText?: string;
}

function useAddRefs({ trip, dayIndex }: CandidateRowProps): (refs: ItemRef[]) => void {
  const { stores, services } = useApp();
  const editTrip = useEditTrip(trip.id);
  return (refs) => {
    const isAdded = editTrip((current) => addItems(current, dayIndex, createItems(stores, refs)));
    if (isAdded) services.device.playHaptic('selection');
  };
}

function AddedMark({ isAdded }: { isAdded: boolean }): ReactElement {
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-full ${isAdded ? 'bg-accent' : 'bg-control'}`}
    >
      <Icon name={isAdded ? 'check' : 'plus'} size={18} color={isAdded ? 'background' : 'text'} />
    </View>
  );
}

function PlannedCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="accent">
      {text}
    </AppText>
  );
}

/** A press adds the record to the day, and a second press takes it off. */
export function RecordCandidateRow(
  props: CandidateRowProps & { record: StopRecord },
): ReactElement {
  const { trip, dayIndex, record } = props;
  const translator = useTranslator();
  const renderText = useCatalogueText();
  const addRefs = useAddRefs(props);
  const removeItem = useRemoveItem(trip.id);
  const ref = getRecordRef(record);
  const plannedItems = trip.items.filter((item) => getRefKey(item) === getRefKey(ref));
  const dayItem = plannedItems.find((item) => item.dayIndex === dayIndex);
  const plannedItem = dayItem ?? plannedItems[0];
  return (
    <Row
      leading={<RecordThumbnail record={record} />}
      title={renderText(record.name)}
      caption={joinParts(formatRecordType(record, translator), props.locationText)}
      trailing={<AddedMark isAdded={dayItem !== undefined} />}
      onPress={() => (dayItem ? removeItem(dayItem) : addRefs([ref]))}
    >
      {plannedItem && (
        <PlannedCaption text={translator.t('trips.onDay', { day: plannedItem.dayIndex + 1 })} />
      )}
    </Row>
  );
}

/** A press appends the tour's stops to the day. */
export function TourCandidateRow(props: CandidateRowProps & { tour: Tour }): ReactElement {
  const { trip, dayIndex, tour } = props;
  const { t, formatDuration } = useTranslator();
  const renderText = useCatalogueText();
  const addRefs = useAddRefs(props);
  const refs = tour.stopIds.map((refId): ItemRef => ({ refType: 'sight', refId }));
  const isAdded = findNewRefs(getDayItems(trip, dayIndex), refs).length === 0;
  return (
    <Row
      leading={<Thumbnail images={tour.images} />}
      title={renderText(tour.title)}
      caption={joinParts(
        t('common.stopCount', { count: refs.length }),
        formatDuration(tour.durationMin),
        props.locationText,
      )}
      trailing={<AddedMark isAdded={isAdded} />}
      onPress={isAdded ? undefined : () => addRefs(refs)}
    >
      {isAdded && <PlannedCaption text={t('trips.onDay', { day: dayIndex + 1 })} />}
    </Row>
  );
}
