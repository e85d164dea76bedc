import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';

import type { Coordinate } from '@ambavi/contract';

import type { DeviceService } from '../device';

function getMapsAppUrl({ lat, lng }: Coordinate, label: string): string {
  // A `geo:` URL ends its label at the first parenthesis, which `encodeURIComponent` keeps.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `maps://?ll=${lat},${lng}&q=${encodedLabel}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`;
}

export const nativeDevice: DeviceService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode,
  playHaptic(kind) {
    const feedback =
      kind === 'arrival' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync();
    // A device without a vibrator rejects, and the feedback is optional.
    feedback.catch(() => {});
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  openSystemSettings: openSettings,
  async openMapsApp(target, label) {
    await openURL(getMapsAppUrl(target, label));
  },
  async openUrl(url) {
    await openURL(url);
  },
};
