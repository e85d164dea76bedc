import { readFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeEach, expect, it } from 'vitest';

import { getPackKey } from '@/domain/packs';

import { clearDatabase, createTestDatabase } from '../../../server/src/testing/postgres.ts';
import { createTemporaryDirectory } from '../../../server/src/testing/temporaryDirectory.ts';
import { startTestServer } from '../../../server/src/testing/testServer.ts';
import { createDiskPhone, waitUntilIdle } from './testing/diskApp';
import { listFilesRecursively } from './testing/diskFiles';
import { startFaultProxy } from './testing/faultProxy';
import { computeMd5, GUIDE_REF, publishPacks, TOUR_REF } from './testing/publishedPacks';
import { createRandom } from './testing/random';

const RUN_COUNT = Number(process.env.DOWNLOAD_FAULT_RUNS ?? 6);
const SEEDS = Array.from({ length: RUN_COUNT }, (_, index) => index + 1);
const REFS = [TOUR_REF, GUIDE_REF];
const TIMING = { retryDelaysMs: [2, 8, 30], idleTimeoutMs: 150 };
/** The second track needs two Range requests. */
const TRACK_SIZES_BYTES = [400_000, 2_300_000, 90_000];
const MAX_KILL_COUNT = 3;
const MAX_CHANGES_BEFORE_KILL = 60;

const { database, databaseUrl, drop } = await createTestDatabase();
beforeEach(() => clearDatabase(database));
afterAll(drop);

const totals = { runs: 0, faults: 0, kills: 0, done: 0, failed: 0 };
afterAll(() => void process.stdout.write(`Download fault runs: ${JSON.stringify(totals)}\n`));

async function createRun(seed) {
  const server = await startTestServer(databaseUrl);
  const proxy = await startFaultProxy(server.url, seed);
  const parentDirectory = await createTemporaryDirectory();
  const rootDirectory = path.join(parentDirectory, 'app');
  const phone = createDiskPhone(proxy.url, rootDirectory, TIMING);
  const expectedByVersion = {};
  return {
    server,
    proxy,
    parentDirectory,
    rootDirectory,
    phone,
    expectedByVersion,
    random: createRandom(seed),
  };
}

/** Launches offline, which also collects garbage, and returns what the app finds. */
async function inspectPhone({ phone }) {
  const app = await phone.launch({ connectionType: 'none' });
  await app.dispose();
  return {
    ...app.stores.packs.getState(),
    transfersByKey: app.stores.packTransfers.getState().byKey,
  };
}

/** Checks each installed pack's bytes, and that no other file stays. Returns the installed versions. */
async function verifyPhone(run) {
  const { installedByKey, transfersByKey } = await inspectPhone(run);
  const getExpected = (ref, manifest) => run.expectedByVersion[manifest.version][ref.packType];
  const allowedPrefixes = ['catalogue/'];
  for (const { ref, manifest, sequenceNumber } of Object.values(installedByKey)) {
    for (const [filePath, md5] of getExpected(ref, manifest)) {
      expect(computeMd5(readFileSync(path.join(run.rootDirectory, filePath))), filePath).toBe(md5);
    }
    allowedPrefixes.push(`packs/${getPackKey(ref)}.${sequenceNumber}.json`);
  }
  for (const { ref, manifest } of [
    ...Object.values(installedByKey),
    ...Object.values(transfersByKey),
  ]) {
    if (!manifest) continue;
    allowedPrefixes.push(
      ...getExpected(ref, manifest).keys(),
      `tiles/${manifest.tileRegionId}/archives/`,
    );
  }
  for (const { manifest } of Object.values(transfersByKey)) {
    allowedPrefixes.push(
      ...(manifest?.files ?? []).map(({ url }) => url.replace('/media', 'partial')),
    );
  }
  const orphanPaths = listFilesRecursively(run.parentDirectory).filter(
    (filePath) => !allowedPrefixes.some((prefix) => filePath.startsWith(`app/${prefix}`)),
  );
  expect(orphanPaths).toEqual([]);
  return REFS.map((ref) => installedByKey[getPackKey(ref)]?.manifest.version ?? 0);
}

/** Downloads both packs until they stop or the app is killed. Returns their states. */
async function launchAndDownload({ phone }, killAtChange?) {
  const app = await phone.launch({ killAtChange });
  do await app.catalogue.sync();
  while (app.stores.connection.getState().isServerUnreachable);
  for (const ref of REFS) app.downloads.start(ref);
  await waitUntilIdle(app);
  await app.dispose();
  if (app.services.files.isKilled()) totals.kills += 1;
  return REFS.map((ref) => app.getStatus(ref).state);
}

async function downloadVersion(run, version) {
  const { server, proxy, random } = run;
  run.expectedByVersion[version] = await publishPacks(database, server.mediaDirectory, {
    version,
    trackSizesBytes: TRACK_SIZES_BYTES,
  });
  proxy.faultRate = 0.1 + 0.5 * random();
  let installedVersions = await verifyPhone(run);
  const killPoints = Array.from({ length: Math.ceil(random() * MAX_KILL_COUNT) }, () =>
    Math.ceil(random() * MAX_CHANGES_BEFORE_KILL),
  );
  let states;
  for (const killAtChange of [...killPoints, Infinity]) {
    states = await launchAndDownload(run, killAtChange);
    const previousVersions = installedVersions;
    installedVersions = await verifyPhone(run);
    expect(
      installedVersions.every((installed, index) => installed >= previousVersions[index]),
    ).toBe(true);
  }
  for (const [index, state] of states.entries()) {
    expect(state).toBe(installedVersions[index] === version ? 'done' : 'failed');
    totals[state] += 1;
  }
}

it.each(SEEDS)(
  'installs and updates intact packs through faults and kills, seed %i',
  { timeout: 120_000 },
  async (seed) => {
    const run = await createRun(seed);

    await downloadVersion(run, 1);
    await downloadVersion(run, 2);
    run.proxy.faultRate = 0;
    // With the default timeouts, so that a busy machine cannot fail the fault-free download.
    await launchAndDownload({ phone: createDiskPhone(run.proxy.url, run.rootDirectory) });

    expect(await verifyPhone(run)).toEqual([2, 2]);
    totals.runs += 1;
    totals.faults += run.proxy.faultCount;
  },
);
