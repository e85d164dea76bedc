import { z } from 'zod';

import { storeReceiptSchema } from '@ambavi/contract';

import { openPersistedStore, type PersistedStore, type Persistence } from './persistedStore';

const entitlementSchema = z.object({
  productId: z.string(),
  /** `null` when the purchase arrived before the catalogue. Access depends on `productId` alone. */
  tourId: z.string().nullable(),
  purchasedAt: z.string(),
  source: z.enum(['store', 'restore']),
  receipt: storeReceiptSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const entitlementStateSchema = z.object({ byProductId: z.record(z.string(), entitlementSchema) });
export type EntitlementState = z.infer<typeof entitlementStateSchema>;

export function openEntitlementStore(
  persistence: Persistence,
): Promise<PersistedStore<EntitlementState>> {
  return openPersistedStore(persistence, {
    key: 'entitlements',
    version: 1,
    schema: entitlementStateSchema,
    initialState: { byProductId: {} },
  });
}
