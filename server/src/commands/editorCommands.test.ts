import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createContentFixture } from '../publishing/testing/contentFixture.ts';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';

const { database, databaseUrl } = await useTestDatabase();

async function spawnCommand(fileName: string, commandArguments: string[] = []) {
  const { directories } = await createContentFixture();
  const commandPath = fileURLToPath(new URL(fileName, import.meta.url));
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    CONTENT_DIRECTORY: directories.contentDirectory,
    SOURCE_DATA_DIRECTORY: directories.sourceDataDirectory,
    MEDIA_DIRECTORY: directories.mediaDirectory,
  };
  const nodeArguments = ['--import', 'tsx', commandPath, ...commandArguments];
  return promisify(execFile)(process.execPath, nodeArguments, { env });
}

it.each(['publishContent.ts', 'pruneMedia.ts'])(
  '%s names db:migrate when migrations are pending',
  async (fileName) => {
    await database.execute(sql`delete from drizzle.__drizzle_migrations`);

    await expect(spawnCommand(fileName)).rejects.toThrow('Run npm run db:migrate');
  },
);

it("previewMap.ts writes a destination's schematic map", async () => {
  const outputPath = path.join(await createTemporaryDirectory(), 'map.png');

  await spawnCommand('previewMap.ts', ['town', '12', outputPath]);

  expect((await sharp(outputPath).metadata()).format).toBe('png');
});

it('previewMap.ts names an unknown destination', async () => {
  await expect(spawnCommand('previewMap.ts', ['moon', '12', 'map.png'])).rejects.toThrow(
    'No destination "moon"',
  );
});
