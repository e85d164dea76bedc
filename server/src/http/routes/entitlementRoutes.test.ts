import { describe, expect, it } from 'vitest';

import { commitPublication } from '../../database/commitPublication.ts';
import type { PublicationDraft } from '../../database/draft.ts';
import { createDraft, createSight, createTour, getMediaUrl } from '../../testing/drafts.ts';
import {
  googleSigner,
  readRefusal,
  startTestServer,
  writeMediaFile,
} from '../../testing/testServer.ts';
import { useTestDatabase } from '../../testing/useTestDatabase.ts';

const { database, databaseUrl } = await useTestDatabase();

const PAID_URL = getMediaUrl('narikala narration', 'mp3');
const FREE_URL = getMediaUrl('park narration', 'mp3');
const ART_TOUR = createTour('art', ['gallery']);

function publish(overrides: Partial<PublicationDraft> = {}) {
  return commitPublication(database, createDraft({ packs: [], ...overrides }), {
    allowWithdrawal: true,
  });
}

async function startPublishedServer() {
  await publish();
  const server = await startTestServer(databaseUrl);
  await writeMediaFile(server.mediaDirectory, 'narikala narration', 'mp3');
  await writeMediaFile(server.mediaDirectory, 'park narration', 'mp3');
  return server;
}

describe('POST /entitlements/verify', () => {
  it('returns the productId and a token', async () => {
    const server = await startPublishedServer();

    const response = await server.postReceipt(googleSigner.signReceipt());

    expect(await response.json()).toEqual({
      productId: 'product.old-town',
      accessToken: expect.any(String),
    });
  });

  it.each([
    [googleSigner.signReceipt({ purchaseState: 4 }), 403, 'invalid_receipt'],
    [googleSigner.signReceipt({ productId: 'product.other' }), 403, 'unknown_product'],
    [{ store: 'apple', signedTransaction: 'x' }, 503, 'store_not_configured'],
    [{ store: 'google' }, 400, 'invalid_request'],
  ])('refuses receipt %#', async (receipt, status, code) => {
    const server = await startPublishedServer();

    expect(await readRefusal(await server.postReceipt(receipt))).toEqual([status, code]);
  });
});

describe('audio access', () => {
  it("serves paid audio, uncacheable, with its tour's token", async () => {
    const server = await startPublishedServer();

    const response = await server.get(`${PAID_URL}?token=${await server.buyTour('old-town')}`);

    expect(await response.text()).toBe('narikala narration');
    expect(response.headers.get('cache-control')).toBe('private, no-store');
  });

  it.each(['', '?token=', '?token=x.y.z'])('refuses paid audio with query "%s"', async (query) => {
    const server = await startPublishedServer();
    await server.get(`${PAID_URL}?token=${await server.buyTour('old-town')}`);

    expect(await readRefusal(await server.get(PAID_URL + query))).toEqual([401, 'invalid_token']);
  });

  it("refuses paid audio with another tour's token", async () => {
    const server = await startPublishedServer();

    const response = await server.get(`${PAID_URL}?token=${await server.buyTour('art')}`);

    expect(await readRefusal(response)).toEqual([403, 'wrong_tour']);
  });

  it.each([
    `${PAID_URL}/`,
    PAID_URL.replace('.mp3', '.MP3'),
    PAID_URL.replace('.mp3', '%2Emp3'),
    PAID_URL.replace('.mp3', '.mp3%00.png'),
    PAID_URL.replace('/media/', '/media//'),
    PAID_URL.replace('/media/', '/files/'),
    PAID_URL.replace('/media/', '/media/..%2Ffiles%2F'),
    PAID_URL.replace('/media/', '/tiles/..%2Ffiles/0/0/..%2F..%2F'),
  ])('does not serve paid audio at %s', async (url) => {
    const server = await startPublishedServer();

    const [status] = await readRefusal(await server.get(url));

    expect([400, 401, 404]).toContain(status);
  });

  it('opens a sight to every tour that contains it', async () => {
    const server = await startPublishedServer();
    await publish({ tours: ['old-town', 'art'].map((id) => createTour(id, ['narikala'])) });

    expect((await server.get(`${PAID_URL}?token=${await server.buyTour('art')}`)).status).toBe(200);
  });

  it('serves no audio that is written but not published', async () => {
    const server = await startPublishedServer();
    const url = await writeMediaFile(server.mediaDirectory, 'draft narration', 'mp3');

    expect(await readRefusal(await server.get(url))).toEqual([404, 'not_found']);
  });

  it.each([
    ['current', createSight('park')],
    ['superseded', createSight('park', 'new narration')],
  ])('protects a free %s track once its sight joins a tour', async (_name, park) => {
    const server = await startPublishedServer();
    expect((await server.get(FREE_URL)).status).toBe(200);

    await publish({ sights: [park], tours: [createTour('parks', ['park'])] });

    expect((await server.get(FREE_URL)).status).toBe(401);
  });

  it('frees the track of a sight that leaves its last tour', async () => {
    const server = await startPublishedServer();

    await publish({ tours: [createTour('old-town', ['gallery']), ART_TOUR] });

    expect((await server.get(PAID_URL)).status).toBe(200);
  });

  it.each<[string, Partial<PublicationDraft>]>([
    ['its track is superseded', { sights: [createSight('narikala', 'new narration')] }],
    ['its tour is withdrawn', { tours: [ART_TOUR] }],
    [
      'its sight is deleted',
      { sights: [createSight('gallery')], tours: [createTour('old-town', ['gallery']), ART_TOUR] },
    ],
  ])('keeps audio for owners alone after %s', async (_name, overrides) => {
    const server = await startPublishedServer();

    await publish(overrides);

    const token = await server.buyTour('old-town');
    expect((await server.get(PAID_URL)).status).toBe(401);
    expect((await server.get(`${PAID_URL}?token=${token}`)).status).toBe(200);
  });
});
