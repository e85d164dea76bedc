import type { ConnectionType, NetworkService } from '@/services/network';

import { createFakeNetwork, type FakeNetwork } from '../fakes/fakeNetwork';
import type { SwitchStore } from './switches';

/** Reports the `connectionType` switch, except that a device without a connection stays offline. */
export function createSimulatedNetwork(
  deviceNetwork: NetworkService,
  switches: SwitchStore,
): FakeNetwork {
  const network = createFakeNetwork();
  let deviceType: ConnectionType = 'wifi';

  function updateConnectionType(): void {
    const { connectionType } = switches.getState();
    const isDeviceType = connectionType === 'device' || deviceType === 'none';
    network.setConnectionType(isDeviceType ? deviceType : connectionType);
  }

  function setDeviceType(connectionType: ConnectionType): void {
    deviceType = connectionType;
    updateConnectionType();
  }

  const firstReading = deviceNetwork.getConnectionType().then(setDeviceType);
  deviceNetwork.subscribe(setDeviceType);
  switches.subscribe(updateConnectionType);
  return { ...network, getConnectionType: () => firstReading.then(network.getConnectionType) };
}
