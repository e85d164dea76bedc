import {
  catalogueQuerySchema,
  catalogueResponseSchema,
  idSchema,
  packManifestSchema,
  packQuerySchema,
} from '@ambavi/contract';
import { z } from 'zod';

import { formatPackKey, type PackKey } from '../../database/draft.ts';
import { type EncodedBody, sendEncodedBody } from '../encodedBody.ts';
import { ERROR_RESPONSES, HttpError } from '../errors.ts';
import type { RoutePlugin } from './routeContext.ts';

const MANIFEST_SCHEMA = {
  querystring: packQuerySchema,
  response: { 200: packManifestSchema, ...ERROR_RESPONSES },
};

export const registerCatalogueRoutes: RoutePlugin = async (app, { readSnapshot }) => {
  async function getManifest(key: PackKey): Promise<EncodedBody> {
    const manifest = (await readSnapshot()).manifestByPackKey.get(formatPackKey(key));
    if (!manifest) throw new HttpError(404, 'not_found', `No pack ${formatPackKey(key)}`);
    return manifest;
  }

  app.get(
    '/catalogue',
    {
      schema: {
        summary: 'The records that changed after the cursor `since`, or all of them',
        querystring: catalogueQuerySchema,
        response: { 200: catalogueResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const snapshot = await readSnapshot();
      await sendEncodedBody(request, reply, snapshot.getCatalogueBody(request.query.since));
    },
  );

  app.get(
    '/packs/:tourId',
    {
      schema: {
        summary: "The manifest of a tour's pack",
        params: z.object({ tourId: idSchema }),
        ...MANIFEST_SCHEMA,
      },
    },
    async (request, reply) => {
      const key = { ownerId: request.params.tourId, lang: request.query.lang };
      await sendEncodedBody(request, reply, await getManifest({ packType: 'tour', ...key }));
    },
  );

  app.get(
    '/guides/:destinationId',
    {
      schema: {
        summary: "The manifest of a destination's free city guide",
        params: z.object({ destinationId: idSchema }),
        ...MANIFEST_SCHEMA,
      },
    },
    async (request, reply) => {
      const key = { ownerId: request.params.destinationId, lang: request.query.lang };
      await sendEncodedBody(request, reply, await getManifest({ packType: 'guide', ...key }));
    },
  );
};
