import type { Coordinate } from '@ambavi/contract';

import type { DeviceService } from '@/services/device';

export interface FakeDevice extends DeviceService {
  languageCode: string | null;
  haptics: string[];
  sharedTexts: string[];
  openedUrls: string[];
  mapsAppRequests: { target: Coordinate; label: string }[];
  systemSettingsOpenCount: number;
}

export function createFakeDevice(languageCode: string | null = 'en'): FakeDevice {
  const device: FakeDevice = {
    appVersion: '1.0.0',
    languageCode,
    haptics: [],
    sharedTexts: [],
    openedUrls: [],
    mapsAppRequests: [],
    systemSettingsOpenCount: 0,
    getLanguageCode: () => device.languageCode,
    playHaptic: (kind) => void device.haptics.push(kind),
    shareText: async (text) => void device.sharedTexts.push(text),
    openUrl: async (url) => void device.openedUrls.push(url),
    openMapsApp: async (target, label) => void device.mapsAppRequests.push({ target, label }),
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
  };
  return device;
}
