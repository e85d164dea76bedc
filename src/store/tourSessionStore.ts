import { z } from 'zod';

import { openPersistedStore, type PersistedStore, type Persistence } from './persistedStore';

const tourSessionSchema = z.object({
  tourId: z.string(),
  startedAt: z.string(),
  /** The stops that have triggered, or were played or skipped by hand, in that order. */
  reachedIds: z.array(z.string()),
  /** The player's current stop followed by its queue, restored after a restart. */
  unplayedIds: z.array(z.string()),
});
export type TourSession = z.infer<typeof tourSessionSchema>;

const tourSessionStateSchema = z.object({ session: tourSessionSchema.nullable() });
export type TourSessionState = z.infer<typeof tourSessionStateSchema>;

export function openTourSessionStore(
  persistence: Persistence,
): Promise<PersistedStore<TourSessionState>> {
  return openPersistedStore(persistence, {
    key: 'tourSession',
    version: 1,
    schema: tourSessionStateSchema,
    initialState: { session: null },
  });
}
