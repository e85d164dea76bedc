import { zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { addMedia } from '../../../dev/fakes/catalogue/fixedMedia';
import {
  advanceTime,
  downloadPack,
  GUIDE_PACK,
  installFakeTimers,
  interceptMedia,
  launchApp,
  listMediaRequests,
  listPaths,
} from './testing/fakeApp';
import { MAX_ARCHIVE_BYTES } from './tileArchive';

installFakeTimers();

function createArchiveFile(entryNames, level = 0) {
  const bytes = zipSync(Object.fromEntries(entryNames.map((name) => [name, new Uint8Array(100)])), {
    level,
  });
  const url = addMedia(bytes, 'zip');
  return { url, sizeBytes: bytes.length, md5: url.slice(7, 39), fileType: 'tiles' };
}

/** Downloads the guide with its text and `archive` as its only files. */
async function downloadWithArchive(archive, tileRegionId = 'tbilisi-1') {
  const app = await launchApp();
  const [textFile] = app.services.server.getManifest('guide', 'tbilisi', 'en').files;
  interceptMedia(app, '/guides/tbilisi', () =>
    Response.json({ version: 1, tileRegionId, files: [textFile, archive] }),
  );
  await downloadPack(app, GUIDE_PACK);
  await advanceTime(40_000);
  return app;
}

it('extracts every tile of an archive that spans several batches, and deletes the archive', async () => {
  const tileNames = Array.from({ length: 50 }, (_, index) => `17/81850/${index}`);

  const app = await downloadWithArchive(createArchiveFile(tileNames));

  expect(listPaths(app, 'tiles/tbilisi-1/17/')).toEqual(
    tileNames.map((name) => `tiles/tbilisi-1/${name}`),
  );
  expect(listPaths(app, '').filter((path) => path.endsWith('.zip'))).toEqual([]);
});

it.each(['../../outside', '/14/1/1', '14/1/../../../../outside', '14\\1\\1', '14/1/1\n'])(
  'writes no entry of an archive that holds %j',
  async (entryName) => {
    const app = await downloadWithArchive(createArchiveFile(['14/1/2', entryName]));

    expect(app.getStatus(GUIDE_PACK).state).toBe('failed');
    expect(listPaths(app, 'tiles/')).toEqual([]);
  },
);

it('refuses a compressed entry', async () => {
  const app = await downloadWithArchive(createArchiveFile(['14/1/1'], 9));

  expect(app.getStatus(GUIDE_PACK).state).toBe('failed');
});

it.each([
  ['a url outside /media', { url: '/media/../../outside.zip' }, 'tbilisi-1'],
  ['a path as md5', { md5: '../../../outside' }, 'tbilisi-1'],
  ['a path as tileRegionId', {}, '../outside'],
  ['an archive above the size limit', { sizeBytes: MAX_ARCHIVE_BYTES + 1 }, 'tbilisi-1'],
])('requests no file of a manifest with %s', async (_, change, tileRegionId) => {
  const app = await downloadWithArchive(
    { ...createArchiveFile(['14/1/1']), ...change },
    tileRegionId,
  );

  expect(app.getStatus(GUIDE_PACK).state).toBe('failed');
  expect(listMediaRequests(app)).toEqual([]);
});
