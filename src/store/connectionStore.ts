import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionType } from '@/services/network';

export interface ConnectionState {
  connectionType: ConnectionType;
  /** Whether the latest catalogue request failed. */
  isServerUnreachable: boolean;
}

export function isOnline(state: ConnectionState): boolean {
  return state.connectionType !== 'none' && !state.isServerUnreachable;
}

export function createConnectionStore(connectionType: ConnectionType): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({ connectionType, isServerUnreachable: false }));
}
