import { createEmitter } from '@/services/emitter';
import type { ConnectionType, NetworkService } from '@/services/network';

export interface FakeNetwork extends NetworkService {
  isConnected(): boolean;
  setConnectionType(connectionType: ConnectionType): void;
}

export function createFakeNetwork(initialType: ConnectionType = 'wifi'): FakeNetwork {
  const changes = createEmitter<ConnectionType>();
  let currentType = initialType;
  return {
    getConnectionType: async () => currentType,
    subscribe: changes.subscribe,
    isConnected: () => currentType !== 'none',
    setConnectionType(connectionType) {
      if (connectionType === currentType) return;
      currentType = connectionType;
      changes.emit(connectionType);
    },
  };
}
