import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../testing/temporaryDirectory.ts';
import { createBasemap } from '../testing/basemapFixture.ts';
import { createSchematic } from '../testing/contentFixture.ts';
import { MAP_COLORS } from './mapColors.ts';
import { renderMapPreview } from './renderMapPreview.ts';

async function listRenderedColors(fileName: string, data: string | Buffer) {
  const file = path.join(await createTemporaryDirectory(), fileName);
  await writeFile(file, data);
  const png = await renderMapPreview(file, [44.794, 41.69, 44.806, 41.7], 16);
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  return [...new Set(pixels.toString('hex').match(/.{6}/g))].map((hex) => `#${hex.toUpperCase()}`);
}

it('draws a schematic street and its label on the land colour', async () => {
  const schematic = JSON.stringify(createSchematic('Bread & <Salt> Street'));

  expect(await listRenderedColors('schematic.geojson', schematic)).toEqual(
    expect.arrayContaining([MAP_COLORS.land, MAP_COLORS.mainStreet, MAP_COLORS.label]),
  );
});

it('draws the streets of a basemap', async () => {
  const colors = await listRenderedColors('basemap.pmtiles', createBasemap('minor_road'));

  expect(colors).toContain(MAP_COLORS.street);
  expect(colors).not.toContain(MAP_COLORS.mainStreet);
});
