import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Catalogue, createCatalogue, EMPTY_RECORDS } from '@/domain/catalogue';

export interface CatalogueState {
  /** The server's records, overlaid with the installed packs' own copies. */
  catalogue: Catalogue;
  /** Whether a catalogue has ever been received, in this launch or an earlier one. */
  isLoaded: boolean;
  isSyncing: boolean;
}

export function createCatalogueStore(): StoreApi<CatalogueState> {
  return createStore<CatalogueState>(() => ({
    catalogue: createCatalogue(EMPTY_RECORDS),
    isLoaded: false,
    isSyncing: false,
  }));
}
