import { describe, expect, it } from 'vitest';

import { commitPublication } from '../../database/commitPublication.ts';
import { createDraft, createPackFile, createTip } from '../../testing/drafts.ts';
import { readRefusal, startTestServer } from '../../testing/testServer.ts';
import { useTestDatabase } from '../../testing/useTestDatabase.ts';

const { database, databaseUrl } = await useTestDatabase();

async function startPublishedServer() {
  const { cursor } = await commitPublication(database, createDraft());
  return { ...(await startTestServer(databaseUrl)), cursor };
}

describe('GET /catalogue', () => {
  it('is empty before the first publication', async () => {
    const server = await startTestServer(databaseUrl);

    expect(await server.getCatalogue()).toMatchObject({ tours: [], cursor: null });
  });

  it('sends only what changed after a known cursor', async () => {
    const server = await startPublishedServer();
    const { cursor } = await commitPublication(
      database,
      createDraft({ tips: [createTip('taxi')] }),
    );

    expect(await server.getCatalogue(server.cursor)).toEqual({
      destinations: [],
      tours: [],
      sights: [],
      places: [],
      tips: [createTip('taxi')],
      deletedIds: { destinations: [], tours: [], sights: [], places: [], tips: ['cash'] },
      cursor,
      isFullSnapshot: false,
    });
  });

  it.each(['2001-01-01T00:00:00.000Z', '2999-01-01T00:00:00Z', '0000-01-01T00:00:00%2B04:00'])(
    'sends a full snapshot for the unknown cursor %s',
    async (since) => {
      const server = await startPublishedServer();

      expect(await server.getCatalogue(since)).toMatchObject({
        isFullSnapshot: true,
        tips: [{ id: 'cash' }],
      });
    },
  );

  it.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['br;q=0, gzip', 'gzip'],
    ['identity', null],
  ])('answers Accept-Encoding "%s" with %s', async (acceptEncoding, expected) => {
    const server = await startPublishedServer();

    const response = await server.get('/catalogue', { 'accept-encoding': acceptEncoding });

    expect(response.headers.get('content-encoding')).toBe(expected);
    expect(await response.json()).toMatchObject({ cursor: server.cursor });
  });

  it('answers its ETag with 304 until the next publication', async () => {
    const server = await startPublishedServer();
    const headers = { 'if-none-match': (await server.get('/catalogue')).headers.get('etag')! };

    expect((await server.get('/catalogue', headers)).status).toBe(304);
    await commitPublication(database, createDraft({ tips: [] }));
    expect((await server.get('/catalogue', headers)).status).toBe(200);
  });
});

describe('manifests', () => {
  it.each(['/packs/old-town?lang=en', '/guides/tbilisi?lang=en'])('serves %s', async (url) => {
    const server = await startPublishedServer();

    expect(await (await server.get(url)).json()).toEqual({
      version: 1,
      tileRegionId: 'tbilisi-1',
      files: [createPackFile('texts')],
    });
  });

  it.each(['/packs/old-town?lang=ka', '/packs/tbilisi?lang=en', '/guides/batumi?lang=en'])(
    'answers the unpublished %s with 404',
    async (url) => {
      const server = await startPublishedServer();

      expect(await readRefusal(await server.get(url))).toEqual([404, 'not_found']);
    },
  );

  it('serves the pack of a withdrawn tour', async () => {
    const server = await startPublishedServer();
    await commitPublication(database, createDraft({ tours: [], packs: [] }), {
      allowWithdrawal: true,
    });

    expect((await server.get('/packs/old-town?lang=en')).status).toBe(200);
  });
});
