import { type App, createApp } from '@/createApp';
import type { Services } from '@/services';
import { createEmitter } from '@/services/emitter';
import type { LifecycleService } from '@/services/lifecycle';

import { createApiFaults } from '../fakes/apiFaults';
import { createFakeBilling, type FakeBilling } from '../fakes/fakeBilling';
import { createSimulatedFiles } from './simulatedFiles';
import { createSimulatedLocation, type SimulatedLocation } from './simulatedLocation';
import { createSimulatedNetwork } from './simulatedNetwork';
import { createSimulatedWalk, type SimulatedWalk } from './simulatedWalk';
import type { Switches, SwitchStore } from './switches';

export interface Simulation {
  app: Promise<App>;
  switches: SwitchStore;
  billing: FakeBilling;
  location: SimulatedLocation;
  walk: Promise<SimulatedWalk>;
}

/** The app reads these again when it returns to the foreground, as it does from system settings. */
const SWITCHES_READ_ON_RETURN = ['locationAccess', 'serverMode', 'packVersionOffset'] as const;

function createSimulatedLifecycle(
  lifecycle: LifecycleService,
  switches: SwitchStore,
): LifecycleService {
  const changes = createEmitter<boolean>();
  lifecycle.subscribe(changes.emit);
  switches.subscribe((current, previous) => {
    const hasChanged = SWITCHES_READ_ON_RETURN.some((name) => current[name] !== previous[name]);
    if (hasChanged && lifecycle.isForeground()) changes.emit(true);
  });
  return { isForeground: lifecycle.isForeground, subscribe: changes.subscribe };
}

/** Creates the app over `device`, with the fake store and with every switch applied. */
export function createSimulation(
  device: Omit<Services, 'billing'>,
  switches: SwitchStore,
): Simulation {
  const network = createSimulatedNetwork(device.network, switches);
  const billing = createFakeBilling({ network, accountStorage: device.storage });
  const faults = createApiFaults(device.fetch, network);
  const location = createSimulatedLocation(device.location, switches);

  function applySwitches({
    purchaseOutcome,
    serverMode,
    routerMode,
    packVersionOffset,
  }: Switches): void {
    billing.outcome = purchaseOutcome;
    Object.assign(faults, { serverMode, routerMode, packVersionOffset });
  }
  applySwitches(switches.getState());
  switches.subscribe(applySwitches);

  const app = createApp({
    ...device,
    billing,
    location,
    network,
    fetch: faults.fetch,
    files: createSimulatedFiles(device.files, switches),
    // Subscribed last, so that the app reacts once the fakes have their new values.
    lifecycle: createSimulatedLifecycle(device.lifecycle, switches),
  });
  const walk = app.then(({ stores }) => createSimulatedWalk(stores, location, switches));
  return { app, switches, billing, location, walk };
}
