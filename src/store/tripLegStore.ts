import { z } from 'zod';

import { routeResponseSchema } from '@ambavi/contract';

import { openPersistedStore, type PersistedStore, type Persistence } from './persistedStore';

const tripLegStateSchema = z.object({ routesByLegKey: z.record(z.string(), routeResponseSchema) });
export type TripLegState = z.infer<typeof tripLegStateSchema>;

/** The server's routes between trip stops, kept for offline use. */
export function openTripLegStore(persistence: Persistence): Promise<PersistedStore<TripLegState>> {
  return openPersistedStore(persistence, {
    key: 'tripLegs',
    version: 1,
    schema: tripLegStateSchema,
    initialState: { routesByLegKey: {} },
  });
}
