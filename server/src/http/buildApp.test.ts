import { describe, expect, it } from 'vitest';

import { commitPublication } from '../database/commitPublication.ts';
import { createDraft } from '../testing/drafts.ts';
import {
  googleSigner,
  readRefusal,
  startTestServer,
  writeMediaFile,
} from '../testing/testServer.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';

const { database, databaseUrl } = await useTestDatabase();

describe('bad requests', () => {
  it.each([
    ['/catalogue?since=yesterday', 400, 'invalid_request'],
    ['/catalogue?since=2026-02-30T00:00:00Z', 400, 'invalid_request'],
    ['/catalogue?since=2026-01-01T00:00:00Z&since=2026-01-02T00:00:00Z', 400, 'invalid_request'],
    ['/packs/old-town', 400, 'invalid_request'],
    ['/packs/old-town?lang=de', 400, 'invalid_request'],
    ['/guides/%00?lang=en', 400, 'invalid_request'],
    ['/route?from=41.69,44.8', 400, 'invalid_request'],
    ['/route?from=,&to=41.69,44.8', 400, 'invalid_request'],
    ['/route?from=91,44.8&to=41.69,44.8', 400, 'invalid_request'],
    ['/route?from=NaN,Infinity&to=41.69,44.8', 400, 'invalid_request'],
    ['/route?from=41.69,44.8&to=41.65,41.64', 400, 'route_too_long'],
    ['/media/%E0%A4%A', 400, 'invalid_request'],
    [`/media/${'a'.repeat(200)}`, 414, 'invalid_request'],
    ['/tiles/tbilisi-1/-1/0/0.png', 400, 'invalid_request'],
    ['/tiles/tbilisi-1/1/0/0.png', 404, 'not_found'],
    ['/cache/index.json', 404, 'not_found'],
  ])('refuses GET %s', async (url, status, code) => {
    const server = await startTestServer(databaseUrl);

    expect(await readRefusal(await server.get(url))).toEqual([status, code]);
  });

  it.each([
    ['malformed JSON', 'application/json', '{', 400, 'invalid_request'],
    ['an empty body', 'application/json', '', 400, 'invalid_request'],
    ['an oversized body', 'application/json', `"${'x'.repeat(70_000)}"`, 413, 'body_too_large'],
    ['XML', 'application/xml', '<receipt/>', 415, 'unsupported_media_type'],
  ])('refuses %s', async (_name, contentType, body, status, code) => {
    const server = await startTestServer(databaseUrl);

    const response = await fetch(`${server.url}/entitlements/verify`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });

    expect(await readRefusal(response)).toEqual([status, code]);
  });

  it('refuses oversized headers', async () => {
    const server = await startTestServer(databaseUrl);

    const response = await server.get('/catalogue', { cookie: 'x'.repeat(20_000) });

    expect(await readRefusal(response)).toEqual([431, 'invalid_request']);
  });
});

describe('rate limit', () => {
  const firstClient = { 'x-forwarded-for': '203.0.113.1' };
  const secondClient = { 'x-forwarded-for': '203.0.113.2' };

  it('counts each client behind a trusted proxy', async () => {
    const server = await startTestServer(databaseUrl, { rateLimitPerMinute: 1 });
    await server.get('/catalogue', firstClient);

    const refused = await server.get('/catalogue', firstClient);

    expect(await readRefusal(refused)).toEqual([429, 'rate_limited']);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await server.get('/catalogue', secondClient)).status).toBe(200);
  });

  it('ignores X-Forwarded-For from any other peer', async () => {
    const config = { rateLimitPerMinute: 1, trustedProxies: ['192.0.2.1'] };
    const server = await startTestServer(databaseUrl, config);
    await server.get('/catalogue', firstClient);

    expect((await server.get('/catalogue', secondClient)).status).toBe(429);
  });

  it('does not count files', async () => {
    const server = await startTestServer(databaseUrl, { rateLimitPerMinute: 1 });
    const url = await writeMediaFile(server.mediaDirectory, 'photo', 'webp');

    const responses = await Promise.all([url, url, url, '/catalogue'].map((u) => server.get(u)));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
  });
});

it('logs no position, receipt or token', async () => {
  await commitPublication(database, createDraft());
  const server = await startTestServer(databaseUrl);
  const url = await writeMediaFile(server.mediaDirectory, 'gallery narration', 'mp3');
  const receipt = googleSigner.signReceipt({ purchaseToken: 'private-purchase' });
  const token = await server.buyTour('old-town');

  await server.postReceipt(receipt);
  await server.postReceipt({ ...receipt, signature: 1 });
  await server.get(`${url}?token=${token}`);
  await server.get(`/unknown?token=${token}`);
  await server.get('/route?from=41.691234,44.8&to=41.69,44.8');
  await server.get('/route?from=41.691234');
  await server.get('/tiles/tbilisi-1/17/81847/48790.png');
  await server.stop();

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/route"');
  for (const secret of [token, receipt.signature, 'private-purchase', '41.691234', '81847/48790']) {
    expect(log).not.toContain(secret);
  }
});

it('lets any origin send Range and read Content-Range', async () => {
  const server = await startTestServer(databaseUrl);

  const response = await fetch(`${server.url}/media/any`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'range',
    },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'range',
    'access-control-expose-headers': expect.stringContaining('content-range'),
  });
});

it('describes every endpoint in OpenAPI', async () => {
  const server = await startTestServer(databaseUrl);

  const { paths } = (await (await server.get('/openapi.json')).json()) as { paths: object };

  expect(Object.keys(paths)).toEqual([
    '/catalogue',
    '/packs/{tourId}',
    '/guides/{destinationId}',
    '/media/{fileName}',
    '/tiles/{tileRegionId}/{z}/{x}/{y}.png',
    '/entitlements/verify',
    '/route',
    '/health',
  ]);
  expect(JSON.stringify(paths)).toContain('isFullSnapshot');
});
