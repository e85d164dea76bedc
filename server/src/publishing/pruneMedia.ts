import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from '../database/connection.ts';
import { withPublisherLock } from '../database/locks.ts';
import { readMediaReferencedSince } from '../database/mediaReferences.ts';
import { readPublishedCatalogue } from '../database/publishedState.ts';
import { getMediaLayout } from '../mediaLayout.ts';
import { removeInvalidEntries } from './media/buildCache.ts';
import { getMetatileCacheDirectory } from './tiles/renderTiles.ts';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

interface PruneOptions {
  mediaDirectory: string;
  isDryRun?: boolean;
  now?: Date;
}

/** Recent entries stay, since an interrupted publish wrote them and the next one reuses them. */
async function listExpiredPaths(
  directory: string,
  referencedNames: Set<string>,
  cutoff: Date,
): Promise<string[]> {
  if (!existsSync(directory)) return [];
  const expiredPaths: string[] = [];
  for (const name of await readdir(directory)) {
    const entryPath = path.join(directory, name);
    if (referencedNames.has(name) || name.startsWith('.')) continue;
    if ((await stat(entryPath)).mtime < cutoff) expiredPaths.push(entryPath);
  }
  return expiredPaths;
}

/** A half-deleted region must not keep its name, or a later publish would take it as complete. */
async function removeAtomically(entryPath: string): Promise<void> {
  const temporaryPath = `${entryPath}.${randomUUID()}.tmp`;
  await rename(entryPath, temporaryPath);
  await rm(temporaryPath, { recursive: true });
}

/** Removes the media that no publication has referred to for 30 days, and returns its paths. */
export function pruneMedia(
  database: Database,
  { mediaDirectory, isDryRun = false, now = new Date() }: PruneOptions,
): Promise<string[]> {
  const layout = getMediaLayout(mediaDirectory);
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  return withPublisherLock(database, async () => {
    if ((await readPublishedCatalogue(database)).cursor === null) {
      throw new Error(
        'The database has no publication, so all media looks unused. Check DATABASE_URL.',
      );
    }
    const { fileNames, tileRegionIds } = await readMediaReferencedSince(database, cutoff);
    const expiredPaths = [
      ...(await listExpiredPaths(layout.filesDirectory, fileNames, cutoff)),
      ...(await listExpiredPaths(layout.tilesDirectory, tileRegionIds, cutoff)),
      ...(await listExpiredPaths(getMetatileCacheDirectory(layout), new Set(), cutoff)),
    ];
    if (isDryRun) return expiredPaths;
    for (const expiredPath of expiredPaths) await removeAtomically(expiredPath);
    await removeInvalidEntries(layout);
    return expiredPaths;
  });
}
