import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { getErrorMessage } from '../content/contentError.ts';

export const IMAGE_SETTINGS = {
  widthPx: 1200,
  maxHeightPx: 1600,
  thumbnailSizePx: 192,
  /** The app's surface colour, behind transparent pixels. */
  background: '#0E1430',
  webp: { quality: 74, effort: 2 },
};

const MAX_PIXEL_COUNT = 110_000_000;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp', 'svg'];

/** Throws with the cause if the header shows that the image cannot be published. */
export async function inspectImage(input: string | Buffer): Promise<void> {
  const { format, width, height } = await sharp(input, { limitInputPixels: false }).metadata();
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new Error(`format "${format}" is not supported; save the photo as JPEG, PNG or WebP`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new Error(`${width} x ${height} pixels exceeds the limit of ${MAX_PIXEL_COUNT}`);
  }
}

/** Returns upright WebP files. They are encoded from raw pixels, so no GPS tag survives. */
export async function convertImage(file: string): Promise<{ image: Buffer; thumbnail: Buffer }> {
  const { widthPx, maxHeightPx, thumbnailSizePx, background, webp } = IMAGE_SETTINGS;
  try {
    // From a buffer, an SVG cannot embed other files of the publishing machine.
    const { data, info } = await sharp(await readFile(file), { autoOrient: true, failOn: 'error' })
      .resize(widthPx, maxHeightPx, { fit: 'inside', withoutEnlargement: !/\.svg$/i.test(file) })
      .flatten({ background })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const raw = { width: info.width, height: info.height, channels: info.channels };
    return {
      image: await sharp(data, { raw }).webp(webp).toBuffer(),
      thumbnail: await sharp(data, { raw })
        .resize(thumbnailSizePx, thumbnailSizePx)
        .webp(webp)
        .toBuffer(),
    };
  } catch (cause) {
    throw new Error(`${file}: cannot decode the image: ${getErrorMessage(cause)}`, { cause });
  }
}
