import { useDeferredValue, useMemo } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Catalogue } from '@/domain/catalogue';
import { isEntryListed, type SearchEntry } from '@/domain/search/entries';
import { isSearchableQuery, searchEntries } from '@/domain/search/searchEntries';
import { indexNames, indexTexts, type SearchIndex } from '@/domain/search/searchIndex';
import { getTypeLabels } from '@/i18n/searchLabels';

import { useOwnedProducts } from './useAccess';
import { useCatalogue } from './useCatalogue';
import { useTbilisiDate } from './useTbilisiDate';

export interface SearchState {
  /** `idle` while the query is too short; `indexing` while a result may still appear. */
  status: 'idle' | 'indexing' | 'ready';
  /** Best first. */
  results: SearchEntry[];
}

const indexStores = new WeakMap<Catalogue, StoreApi<SearchIndex | null>>();

async function buildIndex(
  catalogue: Catalogue,
  store: StoreApi<SearchIndex | null>,
): Promise<void> {
  const index = await indexNames(catalogue, getTypeLabels);
  store.setState(index);
  store.setState(await indexTexts(index));
}

/** The first call for a catalogue starts its build, so start-up does not pay for search. */
function getIndexStore(catalogue: Catalogue): StoreApi<SearchIndex | null> {
  const existingStore = indexStores.get(catalogue);
  if (existingStore) return existingStore;
  const store = createStore<SearchIndex | null>(() => null);
  indexStores.set(catalogue, store);
  void buildIndex(catalogue, store);
  return store;
}

/** Searches the cached catalogue. `kinds`, a constant, limits the results to those kinds. */
export function useSearch(query: string, kinds?: readonly SearchEntry['kind'][]): SearchState {
  const index = useStore(getIndexStore(useCatalogue()));
  const ownedProducts = useOwnedProducts();
  const today = useTbilisiDate();
  const deferredQuery = useDeferredValue(query);
  return useMemo(() => {
    if (!isSearchableQuery(deferredQuery)) return { status: 'idle', results: [] };
    if (!index) return { status: 'indexing', results: [] };
    const results = searchEntries(
      index,
      deferredQuery,
      (entry) =>
        (kinds?.includes(entry.kind) ?? true) && isEntryListed(entry, ownedProducts, today),
    );
    return { status: index.texts ? 'ready' : 'indexing', results };
  }, [index, deferredQuery, kinds, ownedProducts, today]);
}
