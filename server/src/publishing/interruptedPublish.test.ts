import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { expect, it } from 'vitest';

import { readPublishedCatalogue } from '../database/publishedState.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';
import { publishContent } from './publishContent.ts';
import { type ContentFixture, createSchematic } from './testing/contentFixture.ts';
import { usePublishedFixture } from './testing/usePublishedFixture.ts';

const COMMAND_PATH = fileURLToPath(new URL('../commands/publishContent.ts', import.meta.url));

const { database, databaseUrl } = await useTestDatabase();
const createPublishedFixture = usePublishedFixture(database);

async function killPublishWhileRendering({ directories }: ContentFixture) {
  const child = spawn(process.execPath, ['--import', 'tsx', COMMAND_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      CONTENT_DIRECTORY: directories.contentDirectory,
      SOURCE_DATA_DIRECTORY: directories.sourceDataDirectory,
      MEDIA_DIRECTORY: directories.mediaDirectory,
    },
  });
  child.stderr.on(
    'data',
    (chunk) => String(chunk).includes('Map of town') && child.kill('SIGKILL'),
  );
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
}

it('keeps the catalogue whole when the command is killed, and the next run finishes', async () => {
  const fixture = await createPublishedFixture();
  const expectedCatalogue = await readPublishedCatalogue(database);
  await fixture.writeContentFile('town/schematic.geojson', JSON.stringify(createSchematic('New')));

  await killPublishWhileRendering(fixture);

  expect(await readPublishedCatalogue(database)).toEqual(expectedCatalogue);
  expect((await publishContent(database, fixture.directories)).packVersionChanges).toHaveLength(6);
});
