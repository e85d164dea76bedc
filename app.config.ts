import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/en.json';
import { version } from './package.json';

// Expo loads this file on its own, so it cannot import the design tokens.
const BACKGROUND_COLOR = '#070B1F';
const LANGUAGES = ['en', 'ru', 'ka'];

const bundleId = process.env.APP_BUNDLE_ID || 'ge.ambavi.app';
const locationPrompt = englishStrings.ios.NSLocationWhenInUseUsageDescription;

// Both platforms block plain HTTP in a release build.
if (
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error('A production build needs EXPO_PUBLIC_API_URL: the https:// address of the API');
}

export default {
  name: 'Ambavi',
  slug: 'ambavi',
  scheme: 'ambavi',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((lang) => [lang, `./locales/${lang}.json`])),
  ios: {
    bundleIdentifier: bundleId,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: bundleId,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // expo-task-manager delivers location through a persisted job, which Android refuses without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-iap',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-location',
      {
        // A tour starts tracking while the app is visible, which needs only the foreground permission.
        locationWhenInUsePermission: locationPrompt,
        locationAlwaysAndWhenInUsePermission: locationPrompt,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    './plugins/withBackupRules',
    './plugins/withoutBackgroundFetch',
  ],
} satisfies ExpoConfig;
