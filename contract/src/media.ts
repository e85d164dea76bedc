import { z } from 'zod';

const MEDIA_FILE_NAME_PATTERN = String.raw`[0-9a-f]{32}\.[a-z0-9]{2,5}`;

export const mediaFileNameSchema = z.string().regex(new RegExp(`^${MEDIA_FILE_NAME_PATTERN}$`));

/** `/media/<md5>.<extension>`, relative to the API's base. The app uses the last segment as a file name. */
export const mediaUrlSchema = z.string().regex(new RegExp(`^/media/${MEDIA_FILE_NAME_PATTERN}$`));

export const photoCreditSchema = z.object({
  author: z.string(),
  licence: z.string(),
  sourceUrl: z.string(),
});

export const imageSchema = z.object({
  url: mediaUrlSchema,
  thumbnailUrl: mediaUrlSchema,
  /** `null` for one of our illustrations. */
  credit: photoCreditSchema.nullable(),
});
export type CatalogueImage = z.infer<typeof imageSchema>;

export const audioTrackSchema = z.object({
  url: mediaUrlSchema,
  durationSec: z.int().nonnegative(),
  isSynthetic: z.boolean(),
});
export type AudioTrack = z.infer<typeof audioTrackSchema>;

export const TILE_SIZE_PX = 512;

/** Returns the XYZ template of a region's single tiles, relative to the API's base. */
export function getTileUrlTemplate(tileRegionId: string): string {
  return `/tiles/${tileRegionId}/{z}/{x}/{y}.png`;
}

export function getMediaFileName(mediaUrl: string): string {
  return mediaUrl.slice(mediaUrl.lastIndexOf('/') + 1);
}
