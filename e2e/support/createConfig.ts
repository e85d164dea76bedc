import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** Covers a first run, which bundles the app and synthesises the audio. */
const STARTUP_TIMEOUT_MS = 30 * 60_000;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

/** Set E2E_PREVIEW_URL and E2E_API_URL to use running servers, such as those of `npm run dev`. */
export function createConfig(serverArguments = ''): PlaywrightTestConfig {
  return {
    outputDir: path.join(REPOSITORY_ROOT, 'test-results'),
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 30_000 },
    use: {
      actionTimeout: 30_000,
      launchOptions: {
        executablePath: findChromium(),
        args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu'],
      },
    },
    webServer: process.env.E2E_PREVIEW_URL
      ? undefined
      : {
          command: `node --import tsx e2e/server/startServers.ts ${serverArguments}`,
          cwd: REPOSITORY_ROOT,
          env: { TSX_TSCONFIG_PATH: 'server/tsconfig.json' },
          // Playwright stores each named group in the environment variable of that name.
          wait: { stdout: /Preview: (?<E2E_PREVIEW_URL>\S+) API: (?<E2E_API_URL>\S+) \(ready\)/ },
          timeout: STARTUP_TIMEOUT_MS,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
        },
  };
}
