import type { PackManifest } from '@ambavi/contract';

import type { InstalledPack } from '@/domain/packs';
import type { FileService } from '@/services/files';

import {
  ARCHIVES_SUBDIRECTORY,
  getMediaPath,
  getPackPath,
  getPartialPath,
  getRegionPath,
  MEDIA_DIRECTORY,
  PACKS_DIRECTORY,
  PARTIAL_DIRECTORY,
  TILES_DIRECTORY,
} from './packPaths';

async function listUnreferencedPaths(
  files: FileService,
  directoryPath: string,
  referencedPaths: Set<string>,
): Promise<string[]> {
  const paths = (await files.list(directoryPath)).map((name) => `${directoryPath}/${name}`);
  return paths.filter((path) => !referencedPaths.has(path));
}

/** Deletes every file and tile region that no installed pack and no transfer refers to. */
export async function deleteUnreferencedFiles(
  files: FileService,
  installedPacks: InstalledPack[],
  transferManifests: PackManifest[],
): Promise<void> {
  const manifests = [...installedPacks.map((pack) => pack.manifest), ...transferManifests];
  const referencedPaths = new Set([
    ...installedPacks.map(getPackPath),
    ...manifests.flatMap((manifest) => manifest.files.map(getMediaPath)),
    ...manifests.map((manifest) => getRegionPath(manifest.tileRegionId)),
    ...transferManifests.flatMap((manifest) => manifest.files.map(getPartialPath)),
  ]);
  // A description is deleted before what it describes, so that a kill leaves no false description.
  for (const directoryPath of [
    PACKS_DIRECTORY,
    MEDIA_DIRECTORY,
    PARTIAL_DIRECTORY,
    TILES_DIRECTORY,
  ]) {
    for (const path of await listUnreferencedPaths(files, directoryPath, referencedPaths)) {
      if (directoryPath === TILES_DIRECTORY) await files.remove(`${path}/${ARCHIVES_SUBDIRECTORY}`);
      await files.remove(path);
    }
  }
}
