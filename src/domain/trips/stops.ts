import type { Coordinate, Place, Sight } from '@ambavi/contract';

import type { Catalogue } from '../catalogue';
import type { ItemRef, TripItem } from './trip';

export type StopRecord = Sight | Place;

/** An item whose record is in the catalogue. Only these have a position, and so legs. */
export interface Stop extends Coordinate {
  item: TripItem;
  record: StopRecord;
}

export function isSight(record: StopRecord): record is Sight {
  return 'sightType' in record;
}

export function getRecordRef(record: StopRecord): ItemRef {
  return { refType: isSight(record) ? 'sight' : 'place', refId: record.id };
}

export function findRecord(catalogue: Catalogue, ref: ItemRef): StopRecord | undefined {
  return (ref.refType === 'sight' ? catalogue.sights : catalogue.places).get(ref.refId);
}

export function findStops(catalogue: Catalogue, items: TripItem[]): Stop[] {
  return items.flatMap((item) => {
    const record = findRecord(catalogue, item);
    return record ? { item, record, lat: record.lat, lng: record.lng } : [];
  });
}
