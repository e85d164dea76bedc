import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../testing/temporaryDirectory.ts';
import { createBasemap } from '../testing/basemapFixture.ts';
import { hasStreetsAround } from './mapSource.ts';

async function inspectBasemap(data: string | Buffer) {
  const file = path.join(await createTemporaryDirectory(), 'basemap.pmtiles');
  await writeFile(file, data);
  return hasStreetsAround(file, [{ lat: 41.69, lng: 44.8 }]);
}

it('accepts a basemap with minor roads', async () => {
  expect(await inspectBasemap(createBasemap('minor_road'))).toBe(true);
});

it('rejects a basemap with main roads only', async () => {
  expect(await inspectBasemap(createBasemap('major_road'))).toBe(false);
});

it('names a file that is not PMTiles', async () => {
  await expect(inspectBasemap('<html>')).rejects.toThrow(
    'basemap.pmtiles: cannot be read as PMTiles',
  );
});
