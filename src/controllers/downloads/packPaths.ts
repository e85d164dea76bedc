import { getMediaFileName, type PackFile } from '@ambavi/contract';

import { getPackKey, type InstalledPack } from '@/domain/packs';

// Each variable segment has passed a contract schema that admits no separator and no `..`.

/** One file per installed pack. Writing it is what installs the pack. */
export const PACKS_DIRECTORY = 'packs';
/** Verified files, named by content hash. */
export const MEDIA_DIRECTORY = 'media';
/** Files that are incomplete or not yet verified. */
export const PARTIAL_DIRECTORY = 'partial';
export const TILES_DIRECTORY = 'tiles';
export const ARCHIVES_SUBDIRECTORY = 'archives';

/** An update gets a new name, so that it never overwrites the installed version's file. */
export function getPackPath({ ref, sequenceNumber }: InstalledPack): string {
  return `${PACKS_DIRECTORY}/${getPackKey(ref)}.${sequenceNumber}.json`;
}

export function getMediaPath(file: PackFile): string {
  return `${MEDIA_DIRECTORY}/${getMediaFileName(file.url)}`;
}

export function getPartialPath(file: PackFile): string {
  return `${PARTIAL_DIRECTORY}/${getMediaFileName(file.url)}`;
}

export function getRegionPath(tileRegionId: string): string {
  return `${TILES_DIRECTORY}/${tileRegionId}`;
}

/** The list of an archive's tiles. It exists once they have all been written. */
export function getArchiveIndexPath(tileRegionId: string, archive: PackFile): string {
  return `${getRegionPath(tileRegionId)}/${ARCHIVES_SUBDIRECTORY}/${archive.md5}.json`;
}
