import { z } from 'zod';

import {
  type PackManifest,
  packManifestSchema,
  type PackRecords,
  packRecordsSchema,
} from '@ambavi/contract';

import { lenientCatalogueSchema } from '@/api/lenientCatalogueSchema';
import { getPackKey, type InstalledPack, packRefSchema } from '@/domain/packs';
import type { FileService } from '@/services/files';
import { readVersionedFile } from '@/store/versionedFile';
import { type VersionedFormat, serializeVersionedValue } from '@/store/versionedValue';

import { getMediaPath, getPackPath, PACKS_DIRECTORY, PARTIAL_DIRECTORY } from './packPaths';

const TEMPORARY_PATH = `${PARTIAL_DIRECTORY}/pack.json`;

const lenientRecordsSchema = packRecordsSchema.extend({
  sights: lenientCatalogueSchema.shape.sights,
});

const FORMAT: VersionedFormat<InstalledPack> = {
  version: 1,
  schema: z.object({
    ref: packRefSchema,
    sequenceNumber: z.int(),
    manifest: packManifestSchema,
    records: lenientRecordsSchema,
  }),
};

export interface InstalledPackFiles {
  installedByKey: Record<string, InstalledPack>;
  /** Files that may describe a valid pack, though this launch could not read them. */
  unreadableFiles: { path: string; status: 'newerVersion' | 'readFailed' }[];
}

export async function readInstalledPacks(files: FileService): Promise<InstalledPackFiles> {
  const { installedByKey, unreadableFiles }: InstalledPackFiles = {
    installedByKey: {},
    unreadableFiles: [],
  };
  const fileNames = await files.list(PACKS_DIRECTORY).catch(() => {
    unreadableFiles.push({ path: PACKS_DIRECTORY, status: 'readFailed' });
    return [];
  });
  for (const fileName of fileNames) {
    const path = `${PACKS_DIRECTORY}/${fileName}`;
    const result = await readVersionedFile(files, path, FORMAT);
    if (result.status === 'newerVersion' || result.status === 'readFailed') {
      unreadableFiles.push({ path, status: result.status });
    }
    if (result.status !== 'loaded') continue;
    // A kill during an update can leave the files of both versions.
    const key = getPackKey(result.state.ref);
    if (result.state.sequenceNumber > (installedByKey[key]?.sequenceNumber ?? 0)) {
      installedByKey[key] = result.state;
    }
  }
  return { installedByKey, unreadableFiles };
}

export async function writeInstalledPack(files: FileService, pack: InstalledPack): Promise<void> {
  await files.write(TEMPORARY_PATH, serializeVersionedValue(FORMAT, pack));
  await files.move(TEMPORARY_PATH, getPackPath(pack));
}

/** Deletes the files of earlier versions first, so that none of them is loaded after a kill. */
export async function deleteInstalledPack(files: FileService, pack: InstalledPack): Promise<void> {
  for (const fileName of await files.list(PACKS_DIRECTORY)) {
    const path = `${PACKS_DIRECTORY}/${fileName}`;
    const isSamePack = fileName.startsWith(`${getPackKey(pack.ref)}.`);
    if (isSamePack && path !== getPackPath(pack)) await files.remove(path);
  }
  await files.remove(getPackPath(pack));
}

/** Parses the manifest's downloaded `text` file. */
export async function readPackRecords(
  files: FileService,
  manifest: PackManifest,
): Promise<PackRecords> {
  const textFile = manifest.files.find((file) => file.fileType === 'text');
  if (!textFile) throw new Error(`manifest version ${manifest.version} has no "text" file`);
  return lenientRecordsSchema.parse(JSON.parse(await files.readText(getMediaPath(textFile))));
}
