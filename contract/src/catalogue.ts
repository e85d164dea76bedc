import { z } from 'zod';

import { destinationSchema, placeSchema, sightSchema, tipSchema, tourSchema } from './records.ts';

export const RECORD_TYPES = ['destinations', 'tours', 'sights', 'places', 'tips'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const catalogueRecordsSchema = z.object({
  destinations: z.array(destinationSchema),
  tours: z.array(tourSchema),
  sights: z.array(sightSchema),
  places: z.array(placeSchema),
  tips: z.array(tipSchema),
});
export type CatalogueRecords = z.infer<typeof catalogueRecordsSchema>;

export const catalogueQuerySchema = z.object({
  since: z.iso.datetime({ offset: true }).optional(),
});

export const catalogueResponseSchema = catalogueRecordsSchema.extend({
  deletedIds: z.object({
    destinations: z.array(z.string()),
    tours: z.array(z.string()),
    sights: z.array(z.string()),
    places: z.array(z.string()),
    tips: z.array(z.string()),
  }),
  /** The time of the newest publication, to send as the next `since`; `null` before the first. */
  cursor: z.iso.datetime().nullable(),
  isFullSnapshot: z.boolean(),
});
export type CatalogueResponse = z.infer<typeof catalogueResponseSchema>;

function mergeRecords<Entry extends { id: string }>(
  current: Entry[],
  changed: Entry[],
  deletedIds: string[],
): Entry[] {
  const removedIds = new Set([...deletedIds, ...changed.map((record) => record.id)]);
  return [...current.filter((record) => !removedIds.has(record.id)), ...changed];
}

/** Returns the records that a client holding `current` has once it has received `response`. */
export function applyCatalogueResponse(
  current: CatalogueRecords,
  response: CatalogueResponse,
): CatalogueRecords {
  const { destinations, tours, sights, places, tips, deletedIds } = response;
  if (response.isFullSnapshot) return { destinations, tours, sights, places, tips };
  return {
    destinations: mergeRecords(current.destinations, destinations, deletedIds.destinations),
    tours: mergeRecords(current.tours, tours, deletedIds.tours),
    sights: mergeRecords(current.sights, sights, deletedIds.sights),
    places: mergeRecords(current.places, places, deletedIds.places),
    tips: mergeRecords(current.tips, tips, deletedIds.tips),
  };
}
