import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess, LocationFix } from '@/domain/location';

export interface LocationState {
  access: LocationAccess;
  /** The newest fix; `null` before the first one and without access. */
  fix: LocationFix | null;
}

export function createLocationStore(access: LocationAccess): StoreApi<LocationState> {
  return createStore<LocationState>(() => ({ access, fix: null }));
}
