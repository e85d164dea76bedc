import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import { createEmitter } from '../emitter';
import type { ConnectionType, NetworkService } from '../network';

/** Ignores `isConnected`, which Android sets to false for a working network of an unknown type. */
function getConnectionType({ type }: NetworkState): ConnectionType {
  switch (type) {
    case NetworkStateType.NONE:
      return 'none';
    case NetworkStateType.WIFI:
    case NetworkStateType.ETHERNET:
      return 'wifi';
    case NetworkStateType.CELLULAR:
      return 'cellular';
    default:
      return 'unknown';
  }
}

export function createNativeNetwork(): NetworkService {
  const changes = createEmitter<ConnectionType>();
  let lastType: ConnectionType | undefined;

  // Android sends an event for every change of signal strength or bandwidth.
  function reportState(state: NetworkState): ConnectionType {
    const connectionType = getConnectionType(state);
    if (connectionType !== lastType) {
      lastType = connectionType;
      changes.emit(connectionType);
    }
    return connectionType;
  }

  addNetworkStateListener(reportState);
  return {
    getConnectionType: () => getNetworkStateAsync().then(reportState),
    subscribe: changes.subscribe,
  };
}
