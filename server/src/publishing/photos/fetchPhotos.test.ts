import { once } from 'node:events';
import { readFile, readdir } from 'node:fs/promises';
import { type RequestListener, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';

import { FREE_SIGHT_FILE, PHOTO_ENTRY, createContentFixture } from '../testing/contentFixture.ts';
import { fetchPhotos } from './fetchPhotos.ts';

const jpeg = await sharp({ create: { width: 4, height: 3, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

/** Lists `a.jpg` and `b.jpg`, both at a local server that answers with `handleRequest`. */
async function setUpFetch(handleRequest: RequestListener) {
  const requests: { url?: string; userAgent?: string }[] = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, userAgent: request.headers['user-agent'] });
    handleRequest(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const fixture = await createContentFixture();
  const photos = ['a.jpg', 'b.jpg'].map((file) => ({
    ...PHOTO_ENTRY,
    file,
    downloadUrl: `${origin}/${file}`,
  }));
  await fixture.editRecord(FREE_SIGHT_FILE, { photos });
  const sleep = vi.fn(async (_durationMs: number) => {});
  const photoDirectory = path.join(fixture.directories.sourceDataDirectory, 'photos');
  const runFetch = () => fetchPhotos({ ...fixture.directories, sleep });
  return { fixture, requests, sleep, photoDirectory, runFetch };
}

it('saves the photos, and identifies itself', async () => {
  const { requests, photoDirectory, runFetch } = await setUpFetch((_, response) =>
    response.end(jpeg),
  );

  expect(await runFetch()).toEqual({ missingCount: 2, downloadedCount: 2, failures: [] });
  expect(await readFile(path.join(photoDirectory, 'b.jpg'))).toEqual(jpeg);
  expect(requests[0]?.userAgent).toContain('Ambavi');
});

it('skips a photo that is supplied', async () => {
  const { fixture, requests, runFetch } = await setUpFetch((_, response) => response.end(jpeg));
  await fixture.writeSourceFile('photos/A.JPG', jpeg);

  await runFetch();

  expect(requests.map(({ url }) => url)).toEqual(['/b.jpg']);
});

it('waits for Retry-After on 429, then retries', async () => {
  const statuses = [429, 200, 200];
  const { sleep, runFetch } = await setUpFetch((_, response) =>
    response.writeHead(statuses.shift()!, { 'retry-after': '7' }).end(jpeg),
  );

  expect(await runFetch()).toMatchObject({ downloadedCount: 2 });
  expect(sleep).toHaveBeenNthCalledWith(1, 7000);
});

it('stops altogether when the host keeps answering 429', async () => {
  const { requests, runFetch } = await setUpFetch((_, response) => response.writeHead(429).end());

  expect((await runFetch()).failures).toEqual([expect.stringContaining('HTTP 429')]);
  expect(requests.map(({ url }) => url)).toEqual(Array(4).fill('/a.jpg'));
});

it.each([
  [404, 'HTTP 404'],
  [200, 'unsupported image format'],
])('reports an HTML page with status %i, and continues', async (status, expectedMessage) => {
  const { photoDirectory, runFetch } = await setUpFetch((request, response) =>
    request.url === '/a.jpg' ? response.writeHead(status).end('<html>') : response.end(jpeg),
  );

  expect((await runFetch()).failures).toEqual([expect.stringContaining(expectedMessage)]);
  expect(await readdir(photoDirectory)).toEqual(['b.jpg']);
});
