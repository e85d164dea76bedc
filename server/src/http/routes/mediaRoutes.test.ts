import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it } from 'vitest';

import { getMediaLayout } from '../../mediaLayout.ts';
import { getMediaUrl } from '../../testing/drafts.ts';
import { readRefusal, startTestServer, writeMediaFile } from '../../testing/testServer.ts';
import { useTestDatabase } from '../../testing/useTestDatabase.ts';
import { MAX_CACHED_FILE_BYTES } from '../fileReader.ts';

const { databaseUrl } = await useTestDatabase();

async function serveFile(content: string | Buffer = '0123456789') {
  const server = await startTestServer(databaseUrl);
  return { server, url: await writeMediaFile(server.mediaDirectory, content, 'zip') };
}

it('serves a file as immutable', async () => {
  const { server, url } = await serveFile();

  const response = await server.get(url);

  expect(await response.text()).toBe('0123456789');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/zip',
    'accept-ranges': 'bytes',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

it('answers HEAD with the size', async () => {
  const { server, url } = await serveFile();

  const response = await fetch(server.url + url, { method: 'HEAD' });

  expect(response.headers.get('content-length')).toBe('10');
});

it.each([
  ['bytes=2-4', '234', 'bytes 2-4/10'],
  ['bytes=7-', '789', 'bytes 7-9/10'],
  ['bytes=-2', '89', 'bytes 8-9/10'],
  ['bytes=8-99', '89', 'bytes 8-9/10'],
])('serves Range %s', async (range, expectedBody, expectedContentRange) => {
  const { server, url } = await serveFile();

  const response = await server.get(url, { range });

  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe(expectedContentRange);
  expect(await response.text()).toBe(expectedBody);
});

it.each(['bytes=10-', 'bytes=5-2', 'bytes=a-b', 'bytes', 'lines=0-1', 'bytes=-0'])(
  'refuses Range %s',
  async (range) => {
    const { server, url } = await serveFile();

    expect(await readRefusal(await server.get(url, { range }))).toEqual([416, 'invalid_range']);
  },
);

it.each<Record<string, string>>([
  { range: 'bytes=0-1,5-6' },
  { range: 'bytes=0-1', 'if-range': '"other"' },
])('serves the whole file for %o', async (headers) => {
  const { server, url } = await serveFile();

  const response = await server.get(url, headers);

  expect([response.status, await response.text()]).toEqual([200, '0123456789']);
});

it('answers its ETag with 304', async () => {
  const { server, url } = await serveFile();
  const etag = (await server.get(url)).headers.get('etag')!;

  expect((await server.get(url, { 'if-none-match': etag })).status).toBe(304);
});

it('streams a range of a file that is too large to cache', async () => {
  const content = randomBytes(MAX_CACHED_FILE_BYTES + 1);
  const { server, url } = await serveFile(content);

  const response = await server.get(url, { range: 'bytes=100-199' });

  expect(Buffer.from(await response.arrayBuffer())).toEqual(content.subarray(100, 200));
});

it('serves a file that was missing at an earlier request', async () => {
  const server = await startTestServer(databaseUrl);
  const url = getMediaUrl('photo', 'webp');

  expect(await readRefusal(await server.get(url))).toEqual([404, 'not_found']);
  await writeMediaFile(server.mediaDirectory, 'photo', 'webp');
  expect((await server.get(url)).status).toBe(200);
});

it('serves no file of an unknown type', async () => {
  const server = await startTestServer(databaseUrl);
  const url = await writeMediaFile(server.mediaDirectory, 'recording', 'wav');

  expect(await readRefusal(await server.get(url))).toEqual([404, 'not_found']);
});

it('serves a tile', async () => {
  const server = await startTestServer(databaseUrl);
  const { tilesDirectory } = getMediaLayout(server.mediaDirectory);
  await mkdir(path.join(tilesDirectory, 'tbilisi-1/14/10231'), { recursive: true });
  await writeFile(path.join(tilesDirectory, 'tbilisi-1/14/10231/6100.png'), 'tile');

  const response = await server.get('/tiles/tbilisi-1/14/10231/6100.png');

  expect([response.headers.get('content-type'), await response.text()]).toEqual([
    'image/png',
    'tile',
  ]);
});
