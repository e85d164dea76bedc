import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import sirv from 'sirv';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const CACHE_LIFETIME_S = 3600;

async function exportPreview(outputDirectory: string, signal: AbortSignal): Promise<void> {
  const flags = ['--platform', 'web', '--max-workers', '2', '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...flags], {
    // NativeWind resolves the app's configuration from the working directory.
    cwd: 'dev/browser',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
    signal,
  });
}

/** Exports dev/browser into `outputDirectory`, serves it on a free loopback port, and returns its URL. */
export async function startPreviewServer(
  outputDirectory: string,
  signal: AbortSignal,
): Promise<string> {
  await exportPreview(outputDirectory, signal);
  const server = createServer(sirv(outputDirectory, { single: true, maxAge: CACHE_LIFETIME_S }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
