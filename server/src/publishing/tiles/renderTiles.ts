import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { TILE_SIZE_PX } from '@ambavi/contract';
import { unzipSync } from 'fflate';

import type { MediaLayout } from '../../mediaLayout.ts';
import { computeMd5, saveFile } from '../media/mediaFiles.ts';
import { RENDER_SETTINGS, encodePng, renderImage } from './mapnik.ts';
import type { MapSource } from './mapSource.ts';
import { createMapStyle } from './mapStyle.ts';
import { type Tile, formatTile, mercator } from './selectTiles.ts';
import { type TileFile, createArchive } from './tileArchives.ts';

/** The selected tiles of one block of 4 x 4, which are rendered as one image. */
interface Metatile {
  z: number;
  tiles: Tile[];
}

const METATILE_SIZE = 4;

export function groupIntoMetatiles(tiles: Tile[]): Metatile[] {
  const metatiles = new Map<string, Metatile>();
  for (const tile of tiles) {
    const { z, x, y } = tile;
    const key = [z, Math.floor(x / METATILE_SIZE), Math.floor(y / METATILE_SIZE)].join('/');
    const metatile = metatiles.get(key) ?? { z, tiles: [] };
    metatile.tiles.push(tile);
    metatiles.set(key, metatile);
  }
  return [...metatiles.values()];
}

/** Returns a hash of everything but the position that decides how a tile looks. */
export function computeStyleHash(source: MapSource, zoom: number): string {
  return computeMd5(JSON.stringify([RENDER_SETTINGS, source, createMapStyle(source, zoom)]));
}

async function renderMetatile(source: MapSource, metatile: Metatile): Promise<TileFile[]> {
  const { z, tiles } = metatile;
  const columns = tiles.map(({ x }) => x);
  const rows = tiles.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...columns), Math.max(...columns)];
  const [minY, maxY] = [Math.min(...rows), Math.max(...rows)];
  const [west, , , north] = mercator.bbox(minX, minY, z, false, '900913');
  const [, south, east] = mercator.bbox(maxX, maxY, z, false, '900913');
  const image = await renderImage({
    style: createMapStyle(source, z),
    extent: [west, south, east, north],
    widthPx: (maxX - minX + 1) * TILE_SIZE_PX,
    heightPx: (maxY - minY + 1) * TILE_SIZE_PX,
  });
  return Promise.all(
    tiles.map(async (tile) => ({
      name: formatTile(tile),
      bytes: await encodePng(image, {
        x: (tile.x - minX) * TILE_SIZE_PX,
        y: (tile.y - minY) * TILE_SIZE_PX,
        width: TILE_SIZE_PX,
        height: TILE_SIZE_PX,
      }),
    })),
  );
}

export function getMetatileCacheDirectory(layout: MediaLayout): string {
  return path.join(layout.cacheDirectory, 'metatiles');
}

/** Caching each metatile lets an interrupted region resume, and a new sight render only its own. */
export async function loadMetatile(
  layout: MediaLayout,
  source: MapSource,
  metatile: Metatile,
): Promise<TileFile[]> {
  const key = computeMd5(JSON.stringify([computeStyleHash(source, metatile.z), metatile]));
  const file = path.join(getMetatileCacheDirectory(layout), `${key}.zip`);
  if (existsSync(file)) {
    const entries = unzipSync(await readFile(file));
    return Object.entries(entries).map(([name, bytes]) => ({ name, bytes }));
  }
  const tileFiles = await renderMetatile(source, metatile);
  await saveFile(file, createArchive(tileFiles));
  return tileFiles;
}
