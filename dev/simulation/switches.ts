import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '@/domain/location';
import type { ConnectionType } from '@/services/network';

import type { ApiFaults } from '../fakes/apiFaults';
import type { PurchaseOutcome } from '../fakes/fakeBilling';

export interface Switches {
  /** `device` reports the real connection. */
  connectionType: ConnectionType | 'device';
  /** `granted` leaves the answer to the device; the browser's stand-in always grants. */
  locationAccess: LocationAccess;
  purchaseOutcome: PurchaseOutcome;
  /** `low` reports too little space for any pack. `full` passes that check, then fails every write. */
  freeSpace: 'device' | 'low' | 'full';
  serverMode: ApiFaults['serverMode'];
  routerMode: ApiFaults['routerMode'];
  packVersionOffset: number;
  /** A multiple of the tour's walking or driving speed. */
  walkSpeedFactor: number;
  /** Hides the panel's tab and the walk bar. */
  isPanelHidden: boolean;
}

export type SwitchStore = StoreApi<Switches>;

export function createSwitchStore(initialSwitches: Partial<Switches> = {}): SwitchStore {
  return createStore<Switches>(() => ({
    connectionType: 'device',
    locationAccess: 'granted',
    purchaseOutcome: 'approve',
    freeSpace: 'device',
    serverMode: 'normal',
    routerMode: 'normal',
    packVersionOffset: 0,
    walkSpeedFactor: 10,
    isPanelHidden: false,
    ...initialSwitches,
  }));
}
