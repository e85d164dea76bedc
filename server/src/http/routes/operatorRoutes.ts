import { z } from 'zod';

import { ERROR_RESPONSES } from '../errors.ts';
import type { RoutePlugin } from './routeContext.ts';

const healthResponseSchema = z.object({ status: z.literal('ok') });

export const registerOperatorRoutes: RoutePlugin = async (app, { readSnapshot }) => {
  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: '200 when the database answers',
        response: { 200: healthResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (_request, reply) => {
      await readSnapshot();
      reply.header('cache-control', 'no-store');
      return { status: 'ok' } as const;
    },
  );

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
};
