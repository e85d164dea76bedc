import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

const ENCODINGS = ['br', 'gzip', 'identity'] as const;
type Encoding = (typeof ENCODINGS)[number];

/** A JSON reply that is serialised once, and compressed once per encoding on first use. */
export interface EncodedBody {
  etag: string;
  json: Buffer;
  variants: Partial<Record<Encoding, Promise<Buffer>>>;
}

// Qualities above 9 take seconds on the full catalogue, which its first request would wait for.
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const ENCODERS: Record<Encoding, (json: Buffer) => Promise<Buffer>> = {
  br: (json) => promisify(zlib.brotliCompress)(json, BROTLI_OPTIONS),
  gzip: (json) => promisify(zlib.gzip)(json, { level: zlib.constants.Z_BEST_COMPRESSION }),
  identity: (json) => Promise.resolve(json),
};

export function createEncodedBody(value: unknown): EncodedBody {
  const json = Buffer.from(JSON.stringify(value));
  return { etag: `"${createHash('md5').update(json).digest('hex')}"`, json, variants: {} };
}

/** Weak comparison: the quoted `etag` matches with or without the `W/` prefix. */
export function isNotModified(request: FastifyRequest, etag: string): boolean {
  return request.headers['if-none-match']?.includes(etag) ?? false;
}

export async function sendEncodedBody(
  request: FastifyRequest,
  reply: FastifyReply,
  body: EncodedBody,
): Promise<void> {
  reply.headers({ etag: `W/${body.etag}`, vary: 'accept-encoding', 'cache-control': 'no-cache' });
  if (isNotModified(request, body.etag)) return reply.code(304).send();

  const encoding =
    negotiate(request.headers['accept-encoding'] ?? '', [...ENCODINGS]) ?? 'identity';
  const payload = await (body.variants[encoding] ??= ENCODERS[encoding](body.json));
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return reply.type('application/json; charset=utf-8').send(payload);
}
