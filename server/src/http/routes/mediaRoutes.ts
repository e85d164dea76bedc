import path from 'node:path';

import { idSchema, mediaFileNameSchema } from '@ambavi/contract';
import { z } from 'zod';

import { getMediaLayout } from '../../mediaLayout.ts';
import { HttpError } from '../errors.ts';
import { createFileReader } from '../fileReader.ts';
import { sendFile } from '../sendFile.ts';
import type { RouteContext, RoutePlugin } from './routeContext.ts';

const PUBLIC_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const PAID_CACHE_CONTROL = 'private, no-store';

const CONTENT_TYPE_BY_EXTENSION = new Map([
  ['.jpg', 'image/jpeg'],
  ['.png', 'image/png'],
  ['.webp', 'image/webp'],
  ['.json', 'application/json'],
  ['.zip', 'application/zip'],
  ['.mp3', 'audio/mpeg'],
  ['.m4a', 'audio/mp4'],
]);

const tileIndexSchema = z.string().regex(/^\d{1,7}$/);
const tileParamsSchema = z.object({
  tileRegionId: idSchema,
  z: tileIndexSchema,
  x: tileIndexSchema,
  y: tileIndexSchema,
});

// One pack is hundreds of requests, so bandwidth limits are left to the proxy or CDN.
const FILE_ROUTE_CONFIG = { rateLimit: false } as const;

function createFileNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'No such file');
}

/** Throws unless the request may fetch the audio file. Returns the reply's `Cache-Control`. */
async function authorizeAudio(
  { readSnapshot, accessTokens }: RouteContext,
  fileName: string,
  token: string | undefined,
): Promise<string> {
  const tourIds = (await readSnapshot()).tourIdsByAudioFileName.get(fileName);
  if (!tourIds) throw createFileNotFoundError();
  if (tourIds.length === 0) return PUBLIC_CACHE_CONTROL;

  const tourId = token && (await accessTokens.findTourId(token));
  if (!tourId) throw new HttpError(401, 'invalid_token', 'token is missing, invalid or expired');
  if (!tourIds.includes(tourId)) {
    throw new HttpError(403, 'wrong_tour', 'token is for a tour that does not contain this audio');
  }
  return PAID_CACHE_CONTROL;
}

export const registerMediaRoutes: RoutePlugin = async (app, context) => {
  const { filesDirectory, tilesDirectory } = getMediaLayout(context.mediaDirectory);
  const readStoredFile = createFileReader();

  app.get(
    '/media/:fileName',
    {
      config: FILE_ROUTE_CONFIG,
      schema: {
        summary: 'An immutable file, with Range. Paid audio needs `token`',
        params: z.object({ fileName: mediaFileNameSchema }),
        querystring: z.object({ token: z.string().optional() }),
      },
    },
    async (request, reply) => {
      const { fileName } = request.params;
      const contentType = CONTENT_TYPE_BY_EXTENSION.get(path.extname(fileName));
      if (!contentType) throw createFileNotFoundError();
      const cacheControl = contentType.startsWith('audio/')
        ? await authorizeAudio(context, fileName, request.query.token)
        : PUBLIC_CACHE_CONTROL;
      const file = await readStoredFile(path.join(filesDirectory, fileName));
      if (!file) throw createFileNotFoundError();
      return sendFile(request, reply, file, {
        etag: `"${fileName}"`,
        'content-type': contentType,
        'cache-control': cacheControl,
      });
    },
  );

  app.get(
    '/tiles/:tileRegionId/:z/:x/:y.png',
    {
      config: FILE_ROUTE_CONFIG,
      schema: { summary: 'One map tile of a region', params: tileParamsSchema },
    },
    async (request, reply) => {
      const { tileRegionId, z: zoom, x, y } = request.params;
      const tilePath = `${tileRegionId}/${zoom}/${x}/${y}.png`;
      const file = await readStoredFile(path.join(tilesDirectory, tilePath));
      if (!file) throw createFileNotFoundError();
      return sendFile(request, reply, file, {
        etag: `"${tilePath}"`,
        'content-type': 'image/png',
        'cache-control': PUBLIC_CACHE_CONTROL,
      });
    },
  );
};
