import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './records.ts';

/** `/route` refuses endpoints that are further apart than this in a straight line. */
export const MAX_ROUTE_DISTANCE_M = 20_000;

const DECIMAL_PATTERN = String.raw`-?\d{1,3}(?:\.\d{1,20})?(?:e-\d{1,3})?`;

const coordinateParameterSchema = z
  .string()
  .regex(new RegExp(`^${DECIMAL_PATTERN},${DECIMAL_PATTERN}$`), 'expected lat,lng in degrees')
  .transform((text) => {
    const [lat, lng] = text.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  })
  .pipe(z.object({ lat: latitudeSchema, lng: longitudeSchema }));

export const routeQuerySchema = z.object({
  from: coordinateParameterSchema,
  to: coordinateParameterSchema,
});

export const routeResponseSchema = z.object({
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  /** Encoded with precision 5. */
  polyline: z.string(),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;
