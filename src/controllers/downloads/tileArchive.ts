import { unzipSync } from 'fflate';
import { z } from 'zod';

import type { PackFile } from '@ambavi/contract';

import { throwIfAborted } from '@/api/mediaAbort';
import type { FileService } from '@/services/files';

import { getArchiveIndexPath, getPartialPath, getRegionPath, TILES_DIRECTORY } from './packPaths';
import { waitForDelay } from './retry';

/** An archive is extracted in memory. */
export const MAX_ARCHIVE_BYTES = 16 * 1024 * 1024;
/** File writes block the JavaScript thread, so it is released after each batch. */
const TILES_PER_BATCH = 16;
const ZIP_METHOD_STORED = 0;
const TILE_NAME_PATTERN = /^\d{1,2}\/\d{1,8}\/\d{1,8}$/;

const archiveIndexSchema = z.array(z.string().regex(TILE_NAME_PATTERN));

export interface TileTarget {
  files: FileService;
  tileRegionId: string;
  signal: AbortSignal;
}

async function writeTiles(
  { files, tileRegionId, signal }: TileTarget,
  archive: PackFile,
  tileNames: string[],
  readTile: (tileName: string) => Promise<Uint8Array> | Uint8Array,
): Promise<void> {
  for (const [index, tileName] of tileNames.entries()) {
    await files.write(`${getRegionPath(tileRegionId)}/${tileName}`, await readTile(tileName));
    if ((index + 1) % TILES_PER_BATCH === 0) await waitForDelay(0, signal);
  }
  await files.write(getArchiveIndexPath(tileRegionId, archive), JSON.stringify(tileNames));
}

/** Resolves to `null` unless the whole archive has been extracted into that region. */
export async function readArchiveIndex(
  files: FileService,
  tileRegionId: string,
  archive: PackFile,
): Promise<string[] | null> {
  try {
    const text = await files.readText(getArchiveIndexPath(tileRegionId, archive));
    return archiveIndexSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Extracts the verified archive at its partial path, then deletes it. */
export async function extractArchive(target: TileTarget, archive: PackFile): Promise<void> {
  const tiles = unzipSync(await target.files.readBytes(getPartialPath(archive)), {
    filter({ name, compression }) {
      if (name.endsWith('/')) return false;
      if (TILE_NAME_PATTERN.test(name) && compression === ZIP_METHOD_STORED) return true;
      throw new Error(`${archive.url}: entry "${name}" is not an uncompressed {z}/{x}/{y} tile`);
    },
  });
  await writeTiles(target, archive, Object.keys(tiles), (name) => tiles[name] as Uint8Array);
  await target.files.remove(getPartialPath(archive));
}

/** Copies the archive's tiles from another version of a region. Resolves to whether it did. */
export async function copyExtractedArchive(
  target: TileTarget,
  archive: PackFile,
): Promise<boolean> {
  const { files, signal } = target;
  for (const sourceRegionId of await files.list(TILES_DIRECTORY)) {
    const tileNames = await readArchiveIndex(files, sourceRegionId, archive);
    if (!tileNames) continue;
    try {
      await writeTiles(target, archive, tileNames, (tileName) =>
        files.readBytes(`${getRegionPath(sourceRegionId)}/${tileName}`),
      );
      return true;
    } catch {
      // The source's pack can be deleted during the copy. The archive is then downloaded.
      throwIfAborted(signal);
    }
  }
  return false;
}
