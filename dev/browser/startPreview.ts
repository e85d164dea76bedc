import { registerSimulation } from '../debug-panel/registerSimulation';
import { createFakeLocation } from '../fakes/fakeLocation';
import { getDevelopmentApiUrl } from '../getDevelopmentApiUrl';
import { createSimulation } from '../simulation/createSimulation';
import { createSwitchStore, type SwitchStore } from '../simulation/switches';
import type { DebugApi } from './previewGlobals';
import { createBrowserAudio } from './services/browserAudio';
import { BrowserDatePicker } from './services/BrowserDatePicker';
import {
  browserDevice,
  browserLifecycle,
  browserNetwork,
  browserStorage,
} from './services/browserDevice';
import { createBrowserFiles } from './services/browserFiles';
import { createBrowserMap } from './services/browserMap';

const SWITCHES_KEY = 'ambaviDebugSwitches';

/** The switches survive a reload, which stands for a restart of the app, and reset in a new tab. */
function openSwitchStore(): SwitchStore {
  const switches = createSwitchStore({
    ...window.ambaviPreview?.switches,
    ...JSON.parse(sessionStorage.getItem(SWITCHES_KEY) ?? '{}'),
  });
  switches.subscribe((state) => sessionStorage.setItem(SWITCHES_KEY, JSON.stringify(state)));
  return switches;
}

export function startPreview(): void {
  const switches = openSwitchStore();
  const canReachNetwork = (): boolean => switches.getState().connectionType !== 'none';
  const files = createBrowserFiles();
  const audioElement = document.body.appendChild(new Audio());
  const simulation = createSimulation(
    {
      apiUrl: window.ambaviPreview?.apiUrl ?? getDevelopmentApiUrl(window.location.hostname),
      fetch: (url, init) => window.fetch(url, init),
      audio: createBrowserAudio(audioElement, canReachNetwork),
      device: browserDevice,
      files,
      lifecycle: browserLifecycle,
      location: createFakeLocation(),
      network: browserNetwork,
      storage: browserStorage,
      map: createBrowserMap({ files, canReachNetwork }),
      DatePicker: BrowserDatePicker,
    },
    switches,
  );
  window.ambaviDebug = {
    app: simulation.app,
    audioElement,
    setSwitches: switches.setState,
    moveTo: simulation.location.moveTo,
    startWalk: async () => (await simulation.walk).start(),
    pauseWalk: async () => (await simulation.walk).pause(),
    confirmPendingPurchases: simulation.billing.confirmPendingPurchases,
  } satisfies DebugApi;
  registerSimulation(simulation);
}
