import { existsSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, expect, it } from 'vitest';

import { getMediaLayout } from '../mediaLayout.ts';
import { clearDatabase } from '../testing/postgres.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';
import { saveFile, storeMediaFile } from './media/mediaFiles.ts';
import { pruneMedia } from './pruneMedia.ts';
import { publishContent } from './publishContent.ts';
import { type ContentFixture, FREE_SIGHT_FILE } from './testing/contentFixture.ts';
import { getPublishedPath, readSight } from './testing/publishedMedia.ts';
import { usePublishedFixture } from './testing/usePublishedFixture.ts';

const DAY_MS = 86_400_000;

const { database } = await useTestDatabase();
const createPublishedFixture = usePublishedFixture(database);
let fixture: ContentFixture;

beforeEach(async () => {
  fixture = await createPublishedFixture();
});

function pruneAfterDays(dayCount: number, isDryRun = false) {
  const now = new Date(Date.now() + dayCount * DAY_MS);
  return pruneMedia(database, { ...fixture.directories, isDryRun, now });
}

/** Returns the path of the track that the edit supersedes. */
async function supersedeTrack() {
  const { url } = (await readSight(database, 'free')).audio.en!;
  await fixture.editRecord(FREE_SIGHT_FILE, { narration: { en: 'New.', ru: 'Остановка 6.' } });
  await publishContent(database, fixture.directories);
  return getPublishedPath(fixture, url);
}

it('removes a superseded file after 30 days, not before', async () => {
  const trackPath = await supersedeTrack();

  await pruneAfterDays(29);
  expect(existsSync(trackPath)).toBe(true);

  await pruneAfterDays(31);
  expect(existsSync(trackPath)).toBe(false);
});

it('keeps all that is published, so the next publish builds nothing', async () => {
  const labels: string[] = [];
  await pruneAfterDays(400);

  await publishContent(database, {
    ...fixture.directories,
    onProgress: ({ label }) => labels.push(label),
  });

  expect(labels).toEqual([]);
});

it('keeps a recent file of an interrupted publish', async () => {
  await storeMediaFile(getMediaLayout(fixture.directories.mediaDirectory), Buffer.from('x'), 'mp3');

  expect(await pruneAfterDays(1)).toEqual([]);
});

it('removes an unused tile region', async () => {
  const regionDirectory = path.join(fixture.directories.mediaDirectory, 'tiles', 'town-old');
  await saveFile(path.join(regionDirectory, '8/1/1.png'), 'tile');

  await pruneAfterDays(31);

  expect(existsSync(regionDirectory)).toBe(false);
});

it('only lists the files in a dry run', async () => {
  const trackPath = await supersedeTrack();

  expect(await pruneAfterDays(31, true)).toContain(trackPath);
  expect(existsSync(trackPath)).toBe(true);
});

it('refuses a database with no publication', async () => {
  await clearDatabase(database);

  await expect(pruneAfterDays(31)).rejects.toThrow('Check DATABASE_URL');
});
