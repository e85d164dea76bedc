import {
  getDistanceM,
  MAX_ROUTE_DISTANCE_M,
  routeQuerySchema,
  routeResponseSchema,
} from '@ambavi/contract';

import { ERROR_RESPONSES, HttpError } from '../errors.ts';
import type { RoutePlugin } from './routeContext.ts';

export const registerDirectionsRoutes: RoutePlugin = async (app, { router }) => {
  app.get(
    '/route',
    {
      schema: {
        summary: 'A walking route between two `lat,lng` points',
        querystring: routeQuerySchema,
        response: { 200: routeResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ query: { from, to } }, reply) => {
      if (getDistanceM(from, to) > MAX_ROUTE_DISTANCE_M) {
        const message = `from and to are more than ${MAX_ROUTE_DISTANCE_M} m apart`;
        throw new HttpError(400, 'route_too_long', message);
      }
      const result = await router.findRoute(from, to, 'walk');
      if (result.status === 'no_graph') {
        throw new HttpError(503, result.status, 'No route graph is published');
      }
      if (result.status === 'no_route') {
        throw new HttpError(404, result.status, 'No walking route joins from and to');
      }
      reply.header('cache-control', 'no-store');
      return result.route;
    },
  );
};
