import { z } from 'zod';

import {
  idSchema,
  languageSchema,
  type PackFile,
  type PackManifest,
  type PackRecords,
  packTypeSchema,
  type Tour,
} from '@ambavi/contract';

import type { Catalogue } from './catalogue';

const FREE_SPACE_FACTOR = 1.2;

export const packRefSchema = z.object({
  packType: packTypeSchema,
  /** A tour id for a `tour` pack, a destination id for a `guide` pack. */
  ownerId: idSchema,
  lang: languageSchema,
});
export type PackRef = z.infer<typeof packRefSchema>;

export type PackSummary = NonNullable<Tour['packs']['en']>;

export interface InstalledPack {
  ref: PackRef;
  /** Higher for a pack that was installed later. */
  sequenceNumber: number;
  manifest: PackManifest;
  records: PackRecords;
}

/** The key is also part of a file name. */
export function getPackKey({ packType, ownerId, lang }: PackRef): string {
  return `${packType}.${ownerId}.${lang}`;
}

/** Returns the version that the server offers, or `undefined` if it offers none. */
export function findPackSummary(catalogue: Catalogue, ref: PackRef): PackSummary | undefined {
  const summaries =
    ref.packType === 'tour'
      ? catalogue.tours.get(ref.ownerId)?.packs
      : catalogue.destinations.get(ref.ownerId)?.guides;
  return summaries?.[ref.lang];
}

export function getUniqueFiles(files: PackFile[]): PackFile[] {
  return [...new Map(files.map((file) => [file.url, file])).values()];
}

export function sumSizeBytes(files: PackFile[]): number {
  return getUniqueFiles(files).reduce((sum, file) => sum + file.sizeBytes, 0);
}

/** The bytes that are already on the phone count towards the space that a pack needs. */
export function getRequiredFreeBytes(bytesTotal: number, bytesDone: number): number {
  return Math.ceil(FREE_SPACE_FACTOR * bytesTotal) - bytesDone;
}
