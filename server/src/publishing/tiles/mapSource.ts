import { open } from 'node:fs/promises';

import type { Coordinate } from '@ambavi/contract';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { PMTiles } from 'pmtiles';

import { getErrorMessage } from '../content/contentError.ts';
import { readSchematic } from '../content/schematic.ts';
import { getFileFingerprint } from '../media/buildCache.ts';
import { type Tile, findTile, formatTile } from './selectTiles.ts';

export type MapSource =
  | { sourceType: 'basemap'; file: string; fingerprint: string }
  | { sourceType: 'schematic'; geoJson: string };

/** The Protomaps schema has every minor road from this zoom on. */
const STREET_ZOOM = 14;

async function hasMinorRoads(archive: PMTiles, { z, x, y }: Tile): Promise<boolean> {
  const response = await archive.getZxy(z, x, y);
  const roads = response && new VectorTile(new Pbf(response.data)).layers.roads;
  if (!roads) return false;
  return Array.from({ length: roads.length }, (_, index) => roads.feature(index)).some(
    ({ properties }) => properties.kind === 'minor_road',
  );
}

/** Returns whether the basemap has streets in at least half of the tiles that hold `points`. */
export async function hasStreetsAround(file: string, points: Coordinate[]): Promise<boolean> {
  const tiles = points.map((point) => findTile(point, STREET_ZOOM));
  const uniqueTiles = [...new Map(tiles.map((tile) => [formatTile(tile), tile])).values()];
  const handle = await open(file);
  try {
    const archive = new PMTiles({
      getKey: () => file,
      async getBytes(offset, length) {
        const bytes = new Uint8Array(length);
        await handle.read(bytes, 0, length, offset);
        return { data: bytes.buffer };
      },
    });
    const results = await Promise.all(uniqueTiles.map((tile) => hasMinorRoads(archive, tile)));
    return results.filter(Boolean).length * 2 >= results.length;
  } catch (cause) {
    throw new Error(`${file}: cannot be read as PMTiles: ${getErrorMessage(cause)}`, { cause });
  } finally {
    await handle.close();
  }
}

export function createBasemapSource(file: string): MapSource {
  return { sourceType: 'basemap', file, fingerprint: getFileFingerprint(file) };
}

export async function createSchematicSource(file: string): Promise<MapSource> {
  return { sourceType: 'schematic', geoJson: JSON.stringify(await readSchematic(file)) };
}
