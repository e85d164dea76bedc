import { z } from 'zod';

import { tripSchema } from '@/domain/trips/trip';

import { openPersistedStore, type PersistedStore, type Persistence } from './persistedStore';

const tripStateSchema = z.object({ trips: z.array(tripSchema) });
export type TripState = z.infer<typeof tripStateSchema>;

export function openTripStore(persistence: Persistence): Promise<PersistedStore<TripState>> {
  return openPersistedStore(persistence, {
    key: 'trips',
    version: 1,
    schema: tripStateSchema,
    initialState: { trips: [] },
  });
}
