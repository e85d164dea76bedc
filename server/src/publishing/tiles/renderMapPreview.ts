import type { BoundingBox } from '@ambavi/contract';

import { RENDER_SETTINGS, encodePng, renderImage } from './mapnik.ts';
import { createBasemapSource, createSchematicSource } from './mapSource.ts';
import { createMapStyle } from './mapStyle.ts';
import { mercator, projectBoundingBox } from './selectTiles.ts';

const MAX_SIDE_PX = 8192;

/**
 * Returns one PNG of `bbox` as the tiles of `zoom` show it.
 * `file` is a destination's `schematic.geojson` or a `.pmtiles` basemap.
 */
export async function renderMapPreview(
  file: string,
  bbox: BoundingBox,
  zoom: number,
): Promise<Buffer> {
  const [left, top, right, bottom] = projectBoundingBox(bbox, zoom);
  const width = (right - left) * RENDER_SETTINGS.scale;
  const height = (bottom - top) * RENDER_SETTINGS.scale;
  if (Math.min(width, height) <= 0 || Math.max(width, height) > MAX_SIDE_PX) {
    throw new Error(
      `bbox [${bbox.join(', ')}] at zoom ${zoom} is ${width} x ${height} px; each side must be 1 to ${MAX_SIDE_PX}`,
    );
  }
  const source = file.endsWith('.pmtiles')
    ? createBasemapSource(file)
    : await createSchematicSource(file);
  const image = await renderImage({
    style: createMapStyle(source, zoom),
    extent: mercator.convert(bbox, '900913'),
    widthPx: width,
    heightPx: height,
  });
  return encodePng(image, { x: 0, y: 0, width, height });
}
