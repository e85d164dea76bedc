import { createReadStream } from 'node:fs';

import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange, { type Range } from 'range-parser';

import { isNotModified } from './encodedBody.ts';
import { HttpError } from './errors.ts';
import type { StoredFile } from './fileReader.ts';

interface FileHeaders extends Record<string, string> {
  /** Derived from the URL and not the modification time, so that all instances agree. */
  etag: string;
  'content-type': string;
  'cache-control': string;
}

/** Returns `undefined` for the whole file: with no `Range`, a stale `If-Range` or several ranges. */
function selectRange(
  request: FastifyRequest,
  sizeBytes: number,
  etag: string,
): Range | 'invalid' | undefined {
  const { range, 'if-range': ifRange = etag } = request.headers;
  if (!range || ifRange !== etag) return undefined;
  const ranges = parseRange(sizeBytes, range, { combine: true });
  if (typeof ranges === 'number' || ranges.type !== 'bytes') return 'invalid';
  return ranges.length === 1 ? ranges[0] : undefined;
}

export function sendFile(
  request: FastifyRequest,
  reply: FastifyReply,
  { path, sizeBytes, content }: StoredFile,
  headers: FileHeaders,
): FastifyReply {
  if (isNotModified(request, headers.etag)) return reply.code(304).headers(headers).send();

  const range = selectRange(request, sizeBytes, headers.etag);
  if (range === 'invalid') {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new HttpError(416, 'invalid_range', `Range selects none of the ${sizeBytes} bytes`);
  }
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  return reply
    .headers(headers)
    .header('accept-ranges', 'bytes')
    .header('content-length', end - start + 1)
    .send(content?.subarray(start, end + 1) ?? createReadStream(path, { start, end }));
}
