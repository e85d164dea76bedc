import { z } from 'zod';

import { languageSchema } from './language.ts';
import { mediaUrlSchema } from './media.ts';
import { destinationSchema, idSchema, sightSchema, tourSchema } from './records.ts';

/** A `tour` pack belongs to a tour id, a `guide` pack to a destination id. */
export const packTypeSchema = z.enum(['tour', 'guide']);
export type PackType = z.infer<typeof packTypeSchema>;

export const packQuerySchema = z.object({ lang: languageSchema });

export const packFileSchema = z.object({
  url: mediaUrlSchema,
  sizeBytes: z.int().nonnegative(),
  md5: z.string().regex(/^[0-9a-f]{32}$/),
  /** A `tiles` file is an uncompressed ZIP archive whose entries are named `{z}/{x}/{y}`. */
  fileType: z.enum(['text', 'photo', 'audio', 'tiles']),
});
export type PackFile = z.infer<typeof packFileSchema>;

export const packManifestSchema = z.object({
  version: z.int().positive(),
  tileRegionId: idSchema,
  files: z.array(packFileSchema),
});
export type PackManifest = z.infer<typeof packManifestSchema>;

/**
 * The pack's one `text` file: its own copy of the records, with audio in the pack's language only.
 * Fields that describe packs are omitted, because they would make a pack's content depend on itself.
 */
export const packRecordsSchema = z.object({
  destination: destinationSchema.omit({ guides: true, updatedAt: true }),
  tour: tourSchema
    .omit({ packs: true, packSizeBytes: true, version: true, isWithdrawn: true })
    .nullable(),
  sights: z.array(sightSchema),
});
export type PackRecords = z.infer<typeof packRecordsSchema>;
