import { z } from 'zod';

import { createPerLanguageSchema, localizedTextSchema } from './language.ts';
import { audioTrackSchema, imageSchema, mediaUrlSchema } from './media.ts';

/** Ids become URL segments and directory names, so they hold no separator or dot. */
export const idSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const TOUR_THEMES = ['history', 'art', 'culture', 'modern_art', 'contemporary'] as const;
export const TRAVEL_MODES = ['walk', 'drive'] as const;
export const PLACE_CATEGORIES = ['restaurant', 'bar', 'shop', 'event'] as const;
// prettier-ignore
export const SIGHT_TYPES = [
  'church', 'monastery', 'mosque', 'synagogue', 'fortress', 'tower', 'palace', 'archaeology',
  'museum', 'gallery', 'theatre', 'monument', 'artwork', 'architecture', 'square', 'street',
  'bridge', 'cableway', 'bath', 'market', 'park', 'viewpoint', 'nature', 'winery',
] as const;
// prettier-ignore
export const TIP_CATEGORIES = [
  'arrival', 'transport', 'money', 'connectivity', 'etiquette', 'food', 'safety', 'seasons',
  'phrases',
] as const;

/** A language is absent until its pack is published. */
const packSummariesSchema = createPerLanguageSchema(
  z.object({ version: z.int().positive(), sizeBytes: z.int().nonnegative() }),
);

export const destinationSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  tagline: localizedTextSchema,
  region: z.string(),
  sortOrder: z.int(),
  centerLat: latitudeSchema,
  centerLng: longitudeSchema,
  /** West, south, east, north. */
  bbox: z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]),
  coverUrl: mediaUrlSchema,
  images: z.array(imageSchema).min(1),
  /** Changes whenever the region's tiles change. */
  tileRegionId: idSchema,
  /** `null` until the region is rendered. */
  tileRegion: z.object({ isSchematic: z.boolean(), minZoom: z.int(), maxZoom: z.int() }).nullable(),
  guides: packSummariesSchema,
  updatedAt: z.iso.datetime(),
});
export type Destination = z.infer<typeof destinationSchema>;

export const tourSchema = z.object({
  id: idSchema,
  destinationId: idSchema,
  title: localizedTextSchema,
  description: localizedTextSchema,
  theme: z.enum(TOUR_THEMES),
  travelMode: z.enum(TRAVEL_MODES),
  stopIds: z.array(idSchema).min(1),
  /** Travel time plus listening time. */
  durationMin: z.int().nonnegative(),
  distanceM: z.int().nonnegative(),
  /** The whole route, encoded with precision 5. */
  polyline: z.string(),
  /** `legs[i]` leads from `stopIds[i]` to `stopIds[i + 1]`. */
  legs: z.array(z.object({ distanceM: z.int(), durationS: z.int() })),
  images: z.array(imageSchema).min(1),
  productId: z.string().min(1),
  /** The size of the English pack; 0 until it is published. */
  packSizeBytes: z.int().nonnegative(),
  /** The highest version in `packs`; 0 until one is published. */
  version: z.int().nonnegative(),
  packs: packSummariesSchema,
  /** A withdrawn tour is no longer sold. Its owners can still download it. */
  isWithdrawn: z.boolean(),
});
export type Tour = z.infer<typeof tourSchema>;

export const sightSchema = z.object({
  id: idSchema,
  destinationId: idSchema,
  name: localizedTextSchema,
  aliases: z.array(z.string()),
  sightType: z.enum(SIGHT_TYPES),
  description: localizedTextSchema,
  visitorInfo: localizedTextSchema.nullable(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: z.int().positive().nullable(),
  photoUrls: z.array(mediaUrlSchema),
  images: z.array(imageSchema).min(1),
  audio: createPerLanguageSchema(audioTrackSchema),
});
export type Sight = z.infer<typeof sightSchema>;

export const placeSchema = z.object({
  id: idSchema,
  destinationId: idSchema,
  category: z.enum(PLACE_CATEGORIES),
  name: localizedTextSchema,
  description: localizedTextSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  hoursText: z.string().nullable(),
  eventStart: z.iso.date().nullable(),
  eventEnd: z.iso.date().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const tipSchema = z.object({
  id: idSchema,
  /** `null` for a tip about the whole country. */
  destinationId: idSchema.nullable(),
  category: z.enum(TIP_CATEGORIES),
  title: localizedTextSchema,
  body: localizedTextSchema,
});
export type Tip = z.infer<typeof tipSchema>;
