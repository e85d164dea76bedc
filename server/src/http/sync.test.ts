import { applyCatalogueResponse, type CatalogueRecords } from '@ambavi/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { commitPublication } from '../database/commitPublication.ts';
import { mapRecordTypes, readPublishedCatalogue } from '../database/publishedState.ts';
import {
  createDestination,
  createDraft,
  createPack,
  createSight,
  createTip,
  createTour,
} from '../testing/drafts.ts';
import { clearDatabase } from '../testing/postgres.ts';
import { startTestServer, type TestServer } from '../testing/testServer.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';

const { database, databaseUrl } = await useTestDatabase();

interface Client {
  records: CatalogueRecords;
  cursor: string | null;
}

/** Few ids and revisions, so that records often change, vanish and return. */
const revisionsArbitrary = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.nat(1));

const draftArbitrary = fc
  .record({
    sights: revisionsArbitrary,
    tips: revisionsArbitrary,
    packs: revisionsArbitrary,
    tourIds: fc.subarray(['a', 'b']),
    destinationIds: fc.subarray(['batumi', 'mestia']),
  })
  .map(({ sights, tips, packs, tourIds, destinationIds }) => {
    const validTourIds = tourIds.filter((id) => id in sights);
    return createDraft({
      destinations: ['tbilisi', ...destinationIds].map((id) => createDestination(id)),
      sights: Object.entries(sights).map(([id, revision]) => createSight(id, `${id}${revision}`)),
      tips: Object.entries(tips).map(([id, revision]) => createTip(id, `${revision}`)),
      tours: validTourIds.map((id) => createTour(id, [id])),
      packs: validTourIds
        .filter((id) => id in packs)
        .map((id) => createPack('tour', id, { content: `${packs[id]}` })),
    });
  });

/** The publishes and syncs of one step run concurrently. */
const stepArbitrary = fc.record({
  drafts: fc.array(draftArbitrary, { maxLength: 2 }),
  clientIndexes: fc.subarray([0, 1, 2]),
  serverIndex: fc.nat(1),
  isDatabaseReset: fc.nat(11).map((value) => value === 11),
});

function sortRecords(records: CatalogueRecords) {
  return mapRecordTypes((type) => records[type].toSorted((a, b) => a.id.localeCompare(b.id)));
}

async function syncClient(client: Client, server: TestServer) {
  const response = await server.getCatalogue(client.cursor);
  client.records = applyCatalogueResponse(client.records, response);
  client.cursor = response.cursor;
}

it('leaves every client with the records of one full download', { timeout: 180_000 }, async () => {
  const config = { rateLimitPerMinute: 100_000 };
  const servers = [
    await startTestServer(databaseUrl, config),
    await startTestServer(databaseUrl, config),
  ];

  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 10 }), async (steps) => {
    await clearDatabase(database);
    const clients: Client[] = [0, 1, 2].map(() => ({
      records: mapRecordTypes(() => []),
      cursor: null,
    }));

    for (const { drafts, clientIndexes, serverIndex, isDatabaseReset } of steps) {
      if (isDatabaseReset) await clearDatabase(database);
      let isPublishing = true;
      const publishing = Promise.all(
        drafts.map((draft) => commitPublication(database, draft, { allowWithdrawal: true })),
      ).finally(() => (isPublishing = false));
      const syncing = clientIndexes.map(async (index) => {
        do await syncClient(clients[index]!, servers[(serverIndex + index) % 2]!);
        while (isPublishing);
      });
      await Promise.all([publishing, ...syncing]);
    }

    const expected = sortRecords((await readPublishedCatalogue(database)).records);
    expect(sortRecords(await servers[0]!.getCatalogue())).toEqual(expected);
    for (const client of clients) {
      await syncClient(client, servers[1]!);
      expect(sortRecords(client.records)).toEqual(expected);
    }
  });

  await fc.assert(property, { seed: 1921, numRuns: 40 });
});
