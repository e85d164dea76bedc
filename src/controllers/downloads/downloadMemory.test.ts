import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { afterAll, expect, it } from 'vitest';

import { createTestDatabase } from '../../../server/src/testing/postgres.ts';
import { createTemporaryDirectory } from '../../../server/src/testing/temporaryDirectory.ts';
import { startTestServer } from '../../../server/src/testing/testServer.ts';
import { createDiskPhone, waitUntilIdle } from './testing/diskApp';
import { publishPacks, TOUR_REF } from './testing/publishedPacks';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');
const { database, databaseUrl, drop } = await createTestDatabase();
afterAll(drop);

/** Few enough for each track to be too large for the file cache of the server. */
const TRACK_COUNT = 4;

function measureRetainedBytes() {
  // Array buffers are released by the collection after the one that finds them unreachable.
  collectGarbage();
  collectGarbage();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

/** Includes the server's buffers, because it runs in this process. */
async function measurePeakGrowthBytes(server, version, packSizeBytes) {
  const trackSizesBytes = Array(TRACK_COUNT).fill(packSizeBytes / TRACK_COUNT);
  await publishPacks(database, server.mediaDirectory, { version, trackSizesBytes });
  const app = await createDiskPhone(server.url, await createTemporaryDirectory()).launch();
  await app.catalogue.sync();
  const samples = [measureRetainedBytes()];
  app.stores.packs.subscribe(({ activeTransfer }) => {
    const isSampleDue = activeTransfer?.bytesDone >= (samples.length * packSizeBytes) / 10;
    if (isSampleDue) samples.push(measureRetainedBytes());
  });
  app.downloads.start(TOUR_REF);
  await waitUntilIdle(app);
  await app.dispose();
  expect(app.getStatus(TOUR_REF).state).toBe('done');
  return Math.max(...samples) - samples[0];
}

it('holds no more memory for a pack that is ten times larger', { timeout: 120_000 }, async () => {
  const server = await startTestServer(databaseUrl);

  const smallPackBytes = await measurePeakGrowthBytes(server, 1, 20_000_000);
  const largePackBytes = await measurePeakGrowthBytes(server, 2, 200_000_000);

  expect(largePackBytes).toBeLessThan(smallPackBytes + 16_000_000);
});
