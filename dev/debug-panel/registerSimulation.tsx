import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import type { Simulation } from '../simulation/createSimulation';
import { DebugShell } from './DebugShell';

export function registerSimulation(simulation: Simulation): void {
  registerRootComponent(() => (
    <DebugShell simulation={simulation}>
      <AppRoot app={simulation.app} />
    </DebugShell>
  ));
}
