import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../testing/temporaryDirectory.ts';
import { convertImage } from './images.ts';

function createPhoto() {
  return sharp({ create: { width: 1600, height: 800, channels: 3, background: 'red' } });
}

async function convertBytes(fileName: string, bytes: Buffer | string) {
  const file = path.join(await createTemporaryDirectory(), fileName);
  await writeFile(file, bytes);
  const { image, thumbnail } = await convertImage(file);
  return { image: await sharp(image).metadata(), thumbnail: await sharp(thumbnail).metadata() };
}

it.each(['jpeg', 'png', 'webp'] as const)(
  'converts %s to a WebP image and thumbnail',
  async (format) => {
    const result = await convertBytes(
      `photo.${format}`,
      await createPhoto().toFormat(format).toBuffer(),
    );

    expect(result).toMatchObject({
      image: { format: 'webp', width: 1200, height: 600 },
      thumbnail: { format: 'webp', width: 192, height: 192 },
    });
  },
);

it('renders a small SVG at the full width', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30"/>';

  expect((await convertBytes('picture.svg', svg)).image).toMatchObject({
    width: 1200,
    height: 900,
  });
});

it('turns a rotated phone photo upright', async () => {
  const photo = await createPhoto().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect((await convertBytes('photo.JPG', photo)).image).toMatchObject({
    width: 800,
    height: 1600,
  });
});

it('strips GPS tags', async () => {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '41/1 41/1 0/1' };
  const photo = await createPhoto().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

  const { image, thumbnail } = await convertBytes('photo.jpg', photo);

  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect([image.exif, thumbnail.exif]).toEqual([undefined, undefined]);
});

it('names a truncated photo', async () => {
  const photo = await createPhoto().jpeg().toBuffer();

  await expect(convertBytes('photo.jpg', photo.subarray(0, photo.length / 2))).rejects.toThrow(
    'photo.jpg: cannot decode the image',
  );
});
