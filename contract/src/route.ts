import { z } from 'zod';

/** `/route` refuses endpoints that are further apart than this in a straight line. */
export const MAX_ROUTE_DISTANCE_M = 20_000;

export const routeResponseSchema = z.object({
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  /** Encoded with precision 5. */
  polyline: z.string(),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;
