import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { Stores } from '@/store';

import { useApp } from './useApp';

type States = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

/** Re-renders when the value that `selector` picks from the store called `name` changes. */
export function useAppStore<Name extends keyof States, Value>(
  name: Name,
  selector: (state: States[Name]) => Value,
): Value {
  const stores: { [Key in keyof States]: StoreApi<States[Key]> } = useApp().stores;
  return useStore<StoreApi<States[Name]>, Value>(stores[name], selector);
}
