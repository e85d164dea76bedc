import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { readPublishedCatalogue } from '../database/publishedState.ts';
import { findCurrentGraphDirectory } from '../routing/routeGraph.ts';
import { writeOsmExtract } from '../testing/osmExtract.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';
import { previewPublication, publishContent } from './publishContent.ts';
import { usePublishedFixture } from './testing/usePublishedFixture.ts';

const { database } = await useTestDatabase();
const createPublishedFixture = usePublishedFixture(database);

/** The only street runs 42 m east of the stops, so each leg gains the way there and back. */
async function createFixtureWithStreet() {
  const fixture = await createPublishedFixture();
  const points = [41.69, 41.697].map((lat) => ({ lat, lng: 44.8005 }));
  const pbfPath = await writeOsmExtract([{ highway: 'residential', points }]);
  await fixture.writeSourceFile('roads.osm.pbf', await readFile(pbfPath));
  return fixture;
}

it('routes a tour along the streets of a supplied extract', async () => {
  const { directories } = await createFixtureWithStreet();

  await publishContent(database, directories);

  const { records } = await readPublishedCatalogue(database);
  expect(records.tours[0]?.legs[0]?.distanceM).toBeCloseTo(111 + 2 * 42, -1);
});

it('previews the new route without giving the graph to the server', async () => {
  const { directories } = await createFixtureWithStreet();

  const plan = await previewPublication(database, directories);

  expect(plan.changedIds.tours).toEqual(['walk']);
  expect(await findCurrentGraphDirectory(directories.mediaDirectory)).toBeNull();
});
