import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tour } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Thumbnail } from '@/components/common/Thumbnail';
import { AppText, Icon, Row } from '@/design-system';
import { getRecordRef, type StopRecord } from '@/domain/trips/stops';
import { findNewRefs, getDayItems, getRefKey, type ItemRef, type Trip } from '@/domain/trips/trip';
import { useTranslator } from '@/hooks/useTranslator';
import { useAddItems, useRemoveItem } from '@/hooks/useTripActions';
import { joinParts } from '@/i18n/formatters';

import { formatRecordType, RecordThumbnail } from './recordParts';

interface CandidateRowProps {
  trip: Trip;
  dayIndex: number;
  /** Where it is: a destination's name or a distance. */
  locationText?: string;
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
  const addItems = useAddItems(trip.id, dayIndex);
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
      onPress={() => (dayItem ? removeItem(dayItem) : addItems([ref]))}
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
  const { t, localize, formatDuration } = useTranslator();
  const renderText = useCatalogueText();
  const addItems = useAddItems(trip.id, dayIndex);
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
      onPress={
        isAdded
          ? undefined
          : () => addItems(refs, t('trips.tourAdded', { name: localize(tour.title) }))
      }
    >
      {isAdded && <PlannedCaption text={t('trips.onDay', { day: dayIndex + 1 })} />}
    </Row>
  );
}
