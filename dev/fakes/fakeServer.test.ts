import { catalogueResponseSchema } from '@ambavi/contract';
import { md5 } from 'js-md5';
import { expect, it } from 'vitest';

import { createApiClient } from '@/api/apiClient';

import { TOURS } from './catalogue/fixedRecords';
import { SIGHTS } from './catalogue/fixedSights';
import { createHeadlessServices } from './createHeadlessServices';
import { createFakeReceipt } from './fakeReceipt';

function createClient() {
  const services = createHeadlessServices();
  return { ...services, api: createApiClient(services) };
}

it('serves a catalogue that matches the contract', async () => {
  const { fetch, apiUrl } = createClient();

  const catalogue = catalogueResponseSchema.parse(
    await (await fetch(`${apiUrl}/catalogue`)).json(),
  );

  expect(catalogue.tours.map((tour) => tour.packs.ka?.version)).toEqual([1, 1]);
});

it('serves every file of a manifest with its checksum', async () => {
  const { api, fetch } = createClient();
  const { accessToken } = await api.verifyReceipt(createFakeReceipt(TOURS.oldTbilisi.productId));

  const { files } = await api.getManifest('tour', 'old-tbilisi', 'en');

  for (const file of files) {
    const response = await fetch(api.resolveUrl(file.url, accessToken));
    expect(md5(await response.arrayBuffer())).toBe(file.md5);
  }
  expect(files.filter((file) => file.fileType === 'audio')).toHaveLength(4);
});

it('refuses paid audio without a token for its tour', async () => {
  const { api, fetch } = createClient();
  const { accessToken } = await api.verifyReceipt(createFakeReceipt(TOURS.batumiSquares.productId));
  const { url } = SIGHTS.metekhi.audio.en!;

  expect((await fetch(api.resolveUrl(url))).status).toBe(401);
  expect((await fetch(api.resolveUrl(url, accessToken))).status).toBe(403);
});

it('raises the version of the changed packs only', async () => {
  const { api, server } = createClient();
  const sights = server
    .getRecords()
    .sights.map((sight) => (sight.id === 'piazza' ? { ...sight, radiusM: 80 } : sight));

  server.publish({ sights });

  expect((await api.getCatalogue(null)).tours.map((tour) => tour.version)).toEqual([1, 2]);
});

it('reports higher pack versions to a client that is up to date', async () => {
  const { api, faults } = createClient();
  const { cursor } = await api.getCatalogue(null);

  faults.packVersionOffset = 1;

  expect((await api.getCatalogue(cursor)).tours[0]?.packs.en?.version).toBe(2);
  expect((await api.getManifest('guide', 'tbilisi', 'ru')).version).toBe(2);
});

it('rejects a hanging request when the network goes off', async () => {
  const { api, faults, network } = createClient();
  faults.serverMode = 'hang';
  const request = api.getCatalogue(null);

  network.setConnectionType('none');

  await expect(request).rejects.toMatchObject({ failure: { kind: 'network' } });
});
