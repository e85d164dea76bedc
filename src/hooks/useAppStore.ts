import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { Stores } from '@/store';

import { useApp } from './useApp';

/** Re-renders when the value that `selector` picks from the store called `name` changes. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  const store = useApp().stores[name] as StoreApi<ExtractState<Stores[Name]>>;
  return useStore(store, selector);
}
