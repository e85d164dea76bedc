import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { colors } from '@/design-system/tokens';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const CONFIG_PATHS = ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins'];
const EXPO_TIMEOUT_MS = 300_000;

let projectDirectory: string;

function runExpo(commandArguments: string[], environment: Record<string, string>) {
  return promisify(execFile)(
    process.execPath,
    [path.join(REPOSITORY_ROOT, 'node_modules/expo/bin/cli'), ...commandArguments],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_BUNDLE_ID: '',
        ...environment,
      },
    },
  );
}

function readGeneratedFile(relativePath: string) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'ambavi-prebuild-'));
  for (const name of CONFIG_PATHS) {
    await cp(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], { GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key' });
}, EXPO_TIMEOUT_MS);
afterAll(() => rm(projectDirectory, { recursive: true }));

it.each(['', 'http://api.example.com'])(
  'refuses a production build with EXPO_PUBLIC_API_URL="%s"',
  { timeout: EXPO_TIMEOUT_MS },
  async (apiUrl) => {
    const result = runExpo(['config'], { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

    await expect(result).rejects.toThrow('needs EXPO_PUBLIC_API_URL');
  },
);

describe('iOS', () => {
  async function readInfoPlist() {
    return plist.parse(await readGeneratedFile('ios/Ambavi/Info.plist'));
  }

  it('runs in the background for audio and location only', async () => {
    expect((await readInfoPlist()).UIBackgroundModes.toSorted()).toEqual(['audio', 'location']);
  });

  it('has prompts for location and none for the microphone or motion', async () => {
    const promptKeys = Object.keys(await readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    // expo-dev-client adds the local network prompt, and removes it in a release build.
    expect(promptKeys.toSorted()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it.each([
    ['ru', /\p{Script=Cyrillic}/u],
    ['ka', /\p{Script=Georgian}/u],
  ])('translates the location prompt to %s', async (lang, script) => {
    const strings = await readGeneratedFile(
      `ios/Ambavi/Supporting/${lang}.lproj/InfoPlist.strings`,
    );

    expect(
      strings.split('\n').find((line) => line.includes('NSLocationWhenInUseUsageDescription')),
    ).toMatch(script);
  });

  it('is named Ambavi and is always dark', async () => {
    expect(await readInfoPlist()).toMatchObject({
      CFBundleDisplayName: 'Ambavi',
      UIUserInterfaceStyle: 'Dark',
    });
  });
});

describe('Android', () => {
  async function readManifest() {
    const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
    return {
      ...androidManifest.manifest,
      mainApplication: AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest),
    };
  }

  it('requests only the permissions that the app uses', async () => {
    const permissions = (await readManifest())['uses-permission']!.filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    );

    expect(
      permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).toSorted(),
    ).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('declares the playback service and no recording service', async () => {
    const { mainApplication } = await readManifest();

    expect(mainApplication.service).toMatchObject([
      { $: { 'android:foregroundServiceType': 'mediaPlayback' } },
    ]);
  });

  it('gets the location service from the manifest of expo-location', async () => {
    const libraryManifest = await readGeneratedFile(
      'node_modules/expo-location/android/src/main/AndroidManifest.xml',
    );

    expect(libraryManifest).toContain('android:foregroundServiceType="location"');
  });

  it('carries the Google Maps key', async () => {
    const { mainApplication } = await readManifest();

    expect(mainApplication['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  it.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
    'backs up the database and no files through %s',
    async (attribute) => {
      const resource = (await readManifest()).mainApplication.$[attribute]!;

      const rules = await readGeneratedFile(`android/app/src/main/res/${resource.slice(1)}.xml`);

      expect(new Set(rules.match(/<(include|exclude) domain="\w+"/g))).toEqual(
        new Set(['<include domain="database"']),
      );
    },
  );

  it('starts on the background colour of the design system', async () => {
    const resources = await readGeneratedFile('android/app/src/main/res/values/colors.xml');

    expect(resources).toContain(`"splashscreen_background">${colors.background}<`);
  });
});
