import './testing/mockExpoModules';

import { createNativeFiles } from './nativeFiles';
import { createNativeLifecycle } from './nativeLifecycle';
import { Paths } from './testing/expoFileSystemMock';

function createFiles() {
  return createNativeFiles(createNativeLifecycle());
}

it('appends to a file in a directory that does not exist yet', async () => {
  const files = createFiles();

  await files.append('partial/track.mp3', Uint8Array.of(97));
  await files.append('partial/track.mp3', Uint8Array.of(98, 99));

  expect(await files.getMd5('partial/track.mp3')).toBe('900150983cd24fb0d6963f7d28e17f72');
});

it('tells a missing file from an empty one', async () => {
  const files = createFiles();
  await files.write('empty', '');

  expect([await files.getSizeBytes('missing'), await files.getSizeBytes('empty')]).toEqual([
    null,
    0,
  ]);
});

it('rejects the checksum of a missing file', async () => {
  await expect(createFiles().getMd5('missing')).rejects.toThrow('"missing"');
});

it('replaces the destination of a move', async () => {
  const files = createFiles();
  await files.write('catalogue/current.json', 'old');
  await files.write('catalogue/next.tmp', 'ახალი');

  await files.move('catalogue/next.tmp', 'catalogue/current.json');

  expect(await files.readText('catalogue/current.json')).toBe('ახალი');
  expect(await files.list('catalogue')).toEqual(['current.json']);
});

it('removes a file, a directory and a missing path', async () => {
  const files = createFiles();
  await files.write('tiles/region/14/1/2', 'tile');
  await files.write('tiles/index.json', '[]');

  for (const path of ['tiles/region', 'tiles/index.json', 'tiles/missing'])
    await files.remove(path);

  expect(await files.list('tiles')).toEqual([]);
});

it('lists a missing directory as empty', async () => {
  expect(await createFiles().list('packs')).toEqual([]);
});

it('refuses to append when the disk is nearly full', async () => {
  const files = createFiles();
  Paths.availableDiskSpace = 1000;

  await expect(files.append('partial/track.mp3', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
  expect(await files.getFreeSpaceBytes()).toBe(0);
});

it.each(['../outside', 'tiles/../../outside', '/absolute', 'tiles/%2e%2e/outside', ''])(
  'refuses the path "%s"',
  async (path) => {
    await expect(createFiles().write(path, 'content')).rejects.toThrow('not a plain path');
  },
);
