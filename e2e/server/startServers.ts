import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '../../server/src/commands/runCommand.ts';
import type { BuildScope } from '../../server/src/publishing/buildScope.ts';
import type { Content } from '../../server/src/publishing/content/content.ts';
import { getTrackKey } from '../../server/src/publishing/media/audioSources.ts';
import { createTestDatabase } from '../../server/src/testing/postgres.ts';
import { startPreviewServer } from './startPreviewServer.ts';
import { startPublishedApi } from './startPublishedApi.ts';

/** With `--tour`, the only audio and tiles built are those of that tour's English pack. */
const { tour: tourId } = parseArgs({ options: { tour: { type: 'string' } } }).values;

function selectScope(content: Content): BuildScope | null {
  if (tourId === undefined) return null;
  const tour = content.tours.find(({ id }) => id === tourId);
  if (!tour) throw new Error(`--tour references unknown tour "${tourId}"`);
  return {
    destinationIds: new Set([tour.destinationId]),
    trackKeys: new Set(tour.stopIds.map((stopId) => getTrackKey(stopId, 'en'))),
  };
}

await runCommand(async () => {
  const stopSignal = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve),
  );
  // First, so that an unreachable PostgreSQL stops the run before anything is built.
  const testDatabase = await createTestDatabase();
  const previewDirectory = await mkdtemp(path.join(tmpdir(), 'ambavi-preview-'));
  const exportController = new AbortController();
  try {
    const started = Promise.all([
      startPreviewServer(previewDirectory, exportController.signal),
      startPublishedApi(testDatabase, selectScope),
    ]).then(([previewUrl, api]) => console.log(`Preview: ${previewUrl} API: ${api.url} (ready)`));
    await Promise.race([stopSignal, started.then(() => stopSignal)]);
  } finally {
    exportController.abort();
    await rm(previewDirectory, { recursive: true, force: true });
    await testDatabase.drop();
  }
});
// Ends the servers without draining them: a paused audio stream would hold the exit.
process.exit();
