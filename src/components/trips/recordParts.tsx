import type { ReactElement } from 'react';

import { Thumbnail } from '@/components/common/Thumbnail';
import { createPlacePin, createSightPin, type Pin } from '@/components/map/pins';
import { PlaceTile } from '@/components/places/PlaceTile';
import { isSight, type StopRecord } from '@/domain/trips/stops';
import { joinParts } from '@/i18n/formatters';
import type { Translator } from '@/i18n/translator';

export function RecordThumbnail({ record }: { record: StopRecord }): ReactElement {
  if (isSight(record)) return <Thumbnail images={record.images} />;
  return <PlaceTile category={record.category} />;
}

/** Returns the kind of sight or place, with an event's dates. */
export function formatRecordType(record: StopRecord, { t, formatDateRange }: Translator): string {
  if (isSight(record)) return t(`sightTypes.${record.sightType}`);
  const { category, eventStart, eventEnd } = record;
  return joinParts(
    t(`places.${category}`),
    eventStart && eventEnd && formatDateRange(eventStart, eventEnd),
  );
}

export function createRecordPin(record: StopRecord): Pin {
  return isSight(record) ? createSightPin(record) : createPlacePin(record);
}
