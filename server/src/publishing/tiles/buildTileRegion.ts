import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaLayout } from '../../mediaLayout.ts';
import { type BuildContext, getRequiredValue } from '../buildContext.ts';
import type { DestinationEntry } from '../content/content.ts';
import { mapWithProgress } from '../mapWithProgress.ts';
import { type BuildTask, readCachedResult, runTask } from '../media/buildCache.ts';
import {
  type MediaFile,
  computeMd5,
  getMediaFilePath,
  storeMediaFile,
} from '../media/mediaFiles.ts';
import {
  type MapSource,
  createBasemapSource,
  createSchematicSource,
  hasStreetsAround,
} from './mapSource.ts';
import { computeStyleHash, groupIntoMetatiles, loadMetatile } from './renderTiles.ts';
import { type Coverage, type Tile, formatTile, selectTiles } from './selectTiles.ts';
import { type TileFile, splitIntoArchives } from './tileArchives.ts';

export interface BuiltRegion {
  /** Holds a hash of the tiles, so it changes exactly when they do. */
  tileRegionId: string;
  isSchematic: boolean;
  archives: MediaFile[];
}

const REGION_HASH_LENGTH = 12;

export function getRegionDirectory(layout: MediaLayout, tileRegionId: string): string {
  return path.join(layout.tilesDirectory, tileRegionId);
}

/** The directory appears complete or not at all. */
async function writeRegionDirectory(
  layout: MediaLayout,
  tileRegionId: string,
  tileFiles: TileFile[],
): Promise<void> {
  const regionDirectory = getRegionDirectory(layout, tileRegionId);
  if (existsSync(regionDirectory)) return;
  const temporaryDirectory = `${regionDirectory}.tmp`;
  await rm(temporaryDirectory, { recursive: true, force: true });
  for (const { name, bytes } of tileFiles) {
    const file = path.join(temporaryDirectory, `${name}.png`);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, bytes);
  }
  await rename(temporaryDirectory, regionDirectory);
}

function createRegionTask(
  { layout, onProgress }: BuildContext,
  { destinationId, source, tiles }: { destinationId: string; source: MapSource; tiles: Tile[] },
): BuildTask<BuiltRegion> {
  const zooms = [...new Set(tiles.map(({ z }) => z))];
  return {
    inputs: [destinationId, zooms.map((z) => computeStyleHash(source, z)), tiles.map(formatTile)],
    async build() {
      const metatiles = await mapWithProgress(
        groupIntoMetatiles(tiles),
        (metatile) => loadMetatile(layout, source, metatile),
        { label: `Map of ${destinationId}`, onProgress },
      );
      const tileFiles = metatiles.flat();
      const archives = await Promise.all(
        splitIntoArchives(tileFiles).map((archive) => storeMediaFile(layout, archive, 'zip')),
      );
      const hash = computeMd5(archives.map(({ md5 }) => md5).join());
      const tileRegionId = `${destinationId}-${hash.slice(0, REGION_HASH_LENGTH)}`;
      await writeRegionDirectory(layout, tileRegionId, tileFiles);
      return { tileRegionId, isSchematic: source.sourceType === 'schematic', archives };
    },
    listOutputPaths: ({ tileRegionId, archives }) => [
      getRegionDirectory(layout, tileRegionId),
      ...archives.map(({ url }) => getMediaFilePath(layout, url)),
    ],
  };
}

/** Returns the cached region, or renders it if `isRequired`; otherwise `null`. */
export async function buildTileRegion(
  context: BuildContext,
  destination: DestinationEntry,
  { routes, isRequired }: { routes: Coverage['routes']; isRequired: boolean },
): Promise<BuiltRegion | null> {
  const { content, sourceData, layout } = context;
  const { id: destinationId, center, bbox, overviewZoom } = destination;
  const sights = content.sights.filter((sight) => sight.destinationId === destinationId);
  const { basemapPath } = sourceData;
  const source =
    basemapPath && (await hasStreetsAround(basemapPath, [center, ...sights]))
      ? createBasemapSource(basemapPath)
      : await createSchematicSource(getRequiredValue(content.schematicPaths, destinationId));
  const tiles = selectTiles({ bbox, overviewZoom, sights, routes });
  const task = createRegionTask(context, { destinationId, source, tiles });
  return (await readCachedResult(layout, task)) ?? (isRequired ? runTask(layout, task) : null);
}
