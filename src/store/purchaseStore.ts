import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BillingError } from '@/services/billing';

export type PurchaseStatus = 'buying' | 'pending' | BillingError;

/** The state of each product's latest unfinished attempt, keyed by product id. */
export type PurchaseState = Record<string, PurchaseStatus | undefined>;

export function createPurchaseStore(): StoreApi<PurchaseState> {
  return createStore<PurchaseState>(() => ({}));
}
