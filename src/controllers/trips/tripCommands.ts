import uuid from 'react-native-uuid';

import {
  addItems,
  changeDetails,
  type EditResult,
  isRefusal,
  type Refusal,
} from '@/domain/trips/edits';
import { findRecord } from '@/domain/trips/stops';
import type { ItemRef, Trip, UnpositionedItem } from '@/domain/trips/trip';
import type { TripDetails } from '@/domain/trips/validation';
import type { Stores } from '@/store';
import type { TripState } from '@/store/tripStore';

export function findTrip({ trips }: TripState, tripId: string): Trip | undefined {
  return trips.find((trip) => trip.id === tripId);
}

/** Skips the `refs` that are not in the catalogue. */
export function createItems(stores: Stores, refs: ItemRef[]): UnpositionedItem[] {
  const { catalogue } = stores.catalogue.getState();
  return refs.flatMap(({ refType, refId }) => {
    const record = findRecord(catalogue, { refType, refId });
    return record ? { id: uuid.v4(), refType, refId, note: null, name: record.name } : [];
  });
}

/** `refs` go on the first day. */
export function createTrip(stores: Stores, details: TripDetails, refs: ItemRef[]): EditResult {
  const now = new Date().toISOString();
  const blankTrip = { ...details, id: uuid.v4(), createdAt: now, updatedAt: now, items: [] };
  const emptyTrip = changeDetails(blankTrip, details);
  const trip = isRefusal(emptyTrip) ? emptyTrip : addItems(emptyTrip, 0, createItems(stores, refs));
  if (!isRefusal(trip)) stores.trips.setState(({ trips }) => ({ trips: [...trips, trip] }));
  return trip;
}

/** Applies `edit` to the trip's current state, so that a delayed edit overwrites nothing. */
export function editTrip(
  stores: Stores,
  tripId: string,
  edit: (trip: Trip) => EditResult,
): Refusal | null {
  const trip = findTrip(stores.trips.getState(), tripId);
  const result: EditResult = trip ? edit(trip) : { reason: 'conflict' };
  if (isRefusal(result)) return result;
  const editedTrip = { ...result, updatedAt: new Date().toISOString() };
  stores.trips.setState(({ trips }) => ({
    trips: trips.map((other) => (other === trip ? editedTrip : other)),
  }));
  return null;
}

export function deleteTrip(stores: Stores, tripId: string): void {
  stores.trips.setState(({ trips }) => ({ trips: trips.filter((trip) => trip.id !== tripId) }));
}
