import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import qrCode from 'qrcode-terminal';

import { runCommand } from '../../server/src/commands/runCommand.ts';
import { startServer } from '../../server/src/http/startServer.ts';
import { fakeReceiptVerifier } from '../fakes/fakeReceiptVerifier.ts';
import { createChildProcesses } from './childProcesses.ts';
import { type DevelopmentConfig, readDevelopmentConfig } from './developmentConfig.ts';
import { prepareDatabase } from './prepareDatabase.ts';
import { assertPortIsFree, waitForCatalogue, waitForPreview } from './readiness.ts';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const children = createChildProcesses();

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

async function runPublisher(databaseUrl: string): Promise<void> {
  const nodeArguments = ['--import', 'tsx', resolvePath('publishInBackground.ts')];
  const exitCode = await children.run('content', nodeArguments, {
    environment: { DATABASE_URL: databaseUrl },
  });
  if (exitCode)
    console.error('Publishing failed. Fix the errors above, then run npm run dev again.');
}

/** Metro runs until it is stopped, so its exit is a failure. */
async function runMetro(entry: 'phone' | 'browser', config: DevelopmentConfig): Promise<never> {
  const flags =
    entry === 'phone'
      ? ['--dev-client', `--port=${config.metroPort}`]
      : [`--port=${config.previewPort}`];
  const exitCode = await children.run(entry, [EXPO_CLI_PATH, 'start', ...flags], {
    // NativeWind recognises its generated styles only when this is the project root.
    workingDirectory: resolvePath(`../${entry}`),
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Keeps Expo from downloading its debugger window and from advertising itself on the network.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEVELOPMENT_API_PORT: String(config.server.port),
      REACT_NATIVE_PACKAGER_HOSTNAME: config.networkAddress,
    },
  });
  throw new Error(`Metro for dev/${entry} stopped with exit code ${exitCode}.`);
}

function printAddresses({
  server,
  metroPort,
  previewPort,
  networkAddress,
}: DevelopmentConfig): void {
  const metroUrl = `http://${networkAddress}:${metroPort}`;
  if (process.stdout.isTTY) {
    qrCode.generate(`exp+ambavi://expo-development-client/?url=${encodeURIComponent(metroUrl)}`, {
      small: true,
    });
  }
  console.log(`
Ambavi is ready. Press Ctrl-C to stop.

  Browser preview  http://localhost:${previewPort}
  Phone            ${metroUrl} (open it in a development build)
  API              http://${networkAddress}:${server.port}
`);
}

/** Settles only with a failure. */
async function runEverything(config: DevelopmentConfig): Promise<void> {
  const published = runPublisher(config.server.databaseUrl);
  const ready = Promise.all([
    waitForPreview(`http://localhost:${config.previewPort}`),
    Promise.race([waitForCatalogue(`http://localhost:${config.server.port}`), published]),
  ]);
  await Promise.all([
    runMetro('browser', config),
    runMetro('phone', config),
    ready.then(() => printAddresses(config)),
  ]);
}

await runCommand(async () => {
  const config = readDevelopmentConfig(process.env);
  await prepareDatabase(config.server.databaseUrl);
  await assertPortIsFree(config.server.port, 'PORT');
  await assertPortIsFree(config.metroPort, 'METRO_PORT');
  await assertPortIsFree(config.previewPort, 'PREVIEW_PORT');
  await startServer({ config: config.server, verifier: fakeReceiptVerifier });

  console.log(
    'Starting Ambavi. The first run builds the content and the preview, which takes a minute or two.',
  );
  // The listeners stay registered: the terminal, npm and tsx may each deliver the same signal.
  const stopSignal = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve),
  );
  try {
    await Promise.race([stopSignal, runEverything(config)]);
  } finally {
    await children.stopAll();
  }
});
// Ends the API without draining it: a paused audio stream would hold Ctrl-C for a long time.
process.exit();
