import type { DeviceService } from '@/services/device';
import type { LifecycleService } from '@/services/lifecycle';
import type { ConnectionType, NetworkService } from '@/services/network';
import type { StorageService } from '@/services/storage';

import { version } from '../../../package.json';

function listenToWindow(eventNames: string[], listener: () => void): () => void {
  eventNames.forEach((name) => window.addEventListener(name, listener));
  return () => eventNames.forEach((name) => window.removeEventListener(name, listener));
}

function readConnectionType(): ConnectionType {
  return navigator.onLine ? 'wifi' : 'none';
}

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserNetwork: NetworkService = {
  getConnectionType: async () => readConnectionType(),
  subscribe: (listener) =>
    listenToWindow(['online', 'offline'], () => listener(readConnectionType())),
};

export const browserLifecycle: LifecycleService = {
  isForeground: () => !document.hidden,
  subscribe: (listener) => listenToWindow(['visibilitychange'], () => listener(!document.hidden)),
};

export const browserStorage: StorageService = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export const browserDevice: DeviceService = {
  appVersion: version,
  getLanguageCode: () => new Intl.Locale(navigator.language).language,
  playHaptic() {},
  shareText: async (text) => window.alert(`A phone opens its share sheet with:\n\n${text}`),
  openSystemSettings: async () =>
    window.alert('A phone opens its system settings. Here, the Debug tab sets the permission.'),
  openMapsApp: async (_target, label) => window.alert(`A phone opens its maps app at ${label}.`),
  openUrl,
};
