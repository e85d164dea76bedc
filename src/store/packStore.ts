import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { InstalledPack } from '@/domain/packs';
import { packTransferSchema } from '@/domain/packsStatus';

import { openPersistedStore, type PersistedStore, type Persistence } from './persistedStore';

/** Keyed by pack key, in the order of the requests. */
const packTransferStateSchema = z.object({ byKey: z.record(z.string(), packTransferSchema) });
export type PackTransferState = z.infer<typeof packTransferStateSchema>;

export function openPackTransferStore(
  persistence: Persistence,
): Promise<PersistedStore<PackTransferState>> {
  return openPersistedStore(persistence, {
    key: 'packTransfers',
    version: 1,
    schema: packTransferStateSchema,
    initialState: { byKey: {} },
  });
}

/** Held in memory: installed packs are read from their files, and progress changes too often. */
export interface PackStoreState {
  installedByKey: Record<string, InstalledPack>;
  activeTransfer: { key: string; bytesDone: number } | null;
  /** `null` until it has been measured. */
  freeBytes: number | null;
}

export function createPackStore(): StoreApi<PackStoreState> {
  return createStore<PackStoreState>(() => ({
    installedByKey: {},
    activeTransfer: null,
    freeBytes: null,
  }));
}
