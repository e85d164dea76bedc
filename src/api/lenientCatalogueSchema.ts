import { z } from 'zod';

import {
  catalogueResponseSchema,
  destinationSchema,
  placeSchema,
  sightSchema,
  tipSchema,
  tourSchema,
} from '@ambavi/contract';

function createLenientArraySchema<Entry>(schema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => schema.safeParse(entry).data ?? []));
}

/** Drops a record that this release cannot read, such as one with a newer sight type. */
export const lenientCatalogueSchema = catalogueResponseSchema.extend({
  destinations: createLenientArraySchema(destinationSchema),
  tours: createLenientArraySchema(tourSchema),
  sights: createLenientArraySchema(sightSchema),
  places: createLenientArraySchema(placeSchema),
  tips: createLenientArraySchema(tipSchema),
});
