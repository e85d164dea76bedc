import {
  LANGUAGES,
  PLACE_CATEGORIES,
  SIGHT_TYPES,
  TIP_CATEGORIES,
  TOUR_THEMES,
  TRAVEL_MODES,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
} from '@ambavi/contract';
import { z } from 'zod';

import {
  createNumberSchema,
  createOptionalSchema,
  dateSchema,
  httpUrlSchema,
  textSchema,
  translatedNameSchema,
  translatedTextSchema,
} from './fieldSchemas.ts';

const DEFAULT_OVERVIEW_ZOOM = 14;

const latitudeFieldSchema = createNumberSchema(latitudeSchema);
const longitudeFieldSchema = createNumberSchema(longitudeSchema);

const photoSchema = z.strictObject({
  file: textSchema.regex(
    /^[^./\\][^/\\]*\.(?:jpe?g|png|webp)$/i,
    'expected a file name with no directory that ends in .jpg, .jpeg, .png or .webp',
  ),
  author: textSchema,
  licence: textSchema,
  sourceUrl: httpUrlSchema,
  downloadUrl: createOptionalSchema(httpUrlSchema),
});

const imageFields = {
  illustration: textSchema,
  photos: createOptionalSchema(z.array(photoSchema)).transform((photos) => photos ?? []),
};

const locationFields = {
  lat: latitudeFieldSchema,
  lng: longitudeFieldSchema,
  osmId: createOptionalSchema(
    textSchema.regex(/^(?:node|way|relation)\/\d+$/, 'expected node/<n>, way/<n> or relation/<n>'),
  ),
  isCoordinateVerified: createOptionalSchema(z.stringbool()).transform((value) => value ?? true),
};

export const destinationFileSchema = z.strictObject({
  name: translatedTextSchema,
  tagline: translatedTextSchema,
  region: textSchema,
  sortOrder: createNumberSchema(z.int32()),
  center: z.strictObject({ lat: latitudeFieldSchema, lng: longitudeFieldSchema }),
  bbox: z
    .tuple([longitudeFieldSchema, latitudeFieldSchema, longitudeFieldSchema, latitudeFieldSchema])
    .refine(
      ([west, south, east, north]) => west < east && south < north,
      'expected [west, south, east, north] with west < east and south < north',
    ),
  overviewZoom: createOptionalSchema(createNumberSchema(z.int().min(8).max(14))).transform(
    (zoom) => zoom ?? DEFAULT_OVERVIEW_ZOOM,
  ),
  ...imageFields,
});

export const sightFileSchema = z.strictObject({
  name: translatedNameSchema,
  aliases: createOptionalSchema(z.array(textSchema)).transform((aliases) => aliases ?? []),
  sightType: z.enum(SIGHT_TYPES),
  ...locationFields,
  radiusM: createOptionalSchema(createNumberSchema(z.int().min(30).max(1000))),
  ...imageFields,
  description: translatedTextSchema,
  narration: createOptionalSchema(translatedTextSchema.partial()),
  visitorInfo: createOptionalSchema(translatedTextSchema),
  audioLanguages: createOptionalSchema(z.array(languageSchema)).transform((languages) =>
    LANGUAGES.filter((language) => languages?.includes(language) ?? true),
  ),
});

export const tourFileSchema = z.strictObject({
  title: translatedNameSchema,
  description: translatedTextSchema,
  theme: z.enum(TOUR_THEMES),
  travelMode: z.enum(TRAVEL_MODES),
  productId: textSchema.regex(
    /^[a-z0-9][a-z0-9_.]*$/,
    'expected lowercase letters, digits, underscores and dots',
  ),
  ...imageFields,
  stopIds: z.array(textSchema).min(5).max(14),
  waypoints: createOptionalSchema(
    z.record(z.string(), z.array(z.tuple([latitudeFieldSchema, longitudeFieldSchema]))),
  ).transform(
    (waypoints) =>
      new Map(
        Object.entries(waypoints ?? {}).map(([stopId, points]) => [
          stopId,
          points.map(([lat, lng]) => ({ lat, lng })),
        ]),
      ),
  ),
});

export const placeFileSchema = z.strictObject({
  category: z.enum(PLACE_CATEGORIES),
  name: translatedNameSchema,
  description: translatedTextSchema,
  ...locationFields,
  hoursText: createOptionalSchema(textSchema),
  eventStart: createOptionalSchema(dateSchema),
  eventEnd: createOptionalSchema(dateSchema),
});

export const tipFileSchema = z.strictObject({
  category: z.enum(TIP_CATEGORIES),
  title: translatedNameSchema,
  body: translatedTextSchema,
});
