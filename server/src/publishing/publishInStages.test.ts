import { rm } from 'node:fs/promises';

import { expect, it } from 'vitest';
import { stringify } from 'yaml';

import { readPublishedCatalogue } from '../database/publishedState.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';
import { publishContent } from './publishContent.ts';
import { type StageResult, publishInStages } from './publishInStages.ts';
import {
  type ContentFixture,
  FREE_SIGHT_FILE,
  createContentFixture,
  createSchematic,
  createSightFields,
} from './testing/contentFixture.ts';
import { readPacks, readSight } from './testing/publishedMedia.ts';
import { usePublishedFixture } from './testing/usePublishedFixture.ts';

const { database } = await useTestDatabase();
const createPublishedFixture = usePublishedFixture(database);

async function publishAllStages(fixture: ContentFixture) {
  const results: StageResult[] = [];
  await publishInStages(database, {
    ...fixture.directories,
    priorityTourId: 'walk',
    onStageCommitted: (result) => results.push(result),
  });
  return results;
}

async function publishFirstStage(fixture: ContentFixture) {
  const publishing = publishInStages(database, {
    ...fixture.directories,
    priorityTourId: 'walk',
    onStageCommitted() {
      throw new Error('interrupted');
    },
  });
  await expect(publishing).rejects.toThrow('interrupted');
}

it('makes only the priority tour playable in stage 1, and only in English', async () => {
  await publishFirstStage(await createContentFixture());

  expect(await readPacks(database)).toHaveProperty(['tour/walk/en']);
  expect(await readPacks(database)).not.toHaveProperty(['tour/walk/ru']);
  expect((await readSight(database, 'free')).audio).toEqual({});
});

it('resumes an interrupted run, and ends equal to a plain publish with every pack at version 1', async () => {
  const fixture = await createContentFixture();
  await publishFirstStage(fixture);

  const results = await publishAllStages(fixture);

  expect(results.map(({ hasChanges }) => hasChanges)).toEqual([false, true, true, true]);
  expect(await publishContent(database, fixture.directories)).toMatchObject({ hasChanges: false });
  expect(Object.values(await readPacks(database)).map(({ version }) => version)).toEqual(
    Array(6).fill(1),
  );
});

it('ends after stage 1 when everything is built', async () => {
  const results = await publishAllStages(await createPublishedFixture());

  expect(results).toMatchObject([{ stageNumber: 1, hasChanges: false, isComplete: true }]);
});

it('rebuilds outdated audio in stage 1 instead of removing it', async () => {
  const fixture = await createPublishedFixture();
  const previousUrl = (await readSight(database, 'free')).audio.ru?.url;
  await fixture.editRecord(FREE_SIGHT_FILE, { narration: { en: 'Stop 6.', ru: 'Новый рассказ.' } });

  await publishFirstStage(fixture);

  expect([undefined, previousUrl]).not.toContain((await readSight(database, 'free')).audio.ru?.url);
});

it('keeps a published pack that has gained a sight', async () => {
  const fixture = await createPublishedFixture();
  const fields = { ...createSightFields(7, 50), illustration: 'picture-0' };
  await fixture.writeContentFile('town/sights/added.yaml', stringify(fields));

  await publishFirstStage(fixture);

  expect((await readPacks(database))['guide/town/ka']).toMatchObject({ version: 2 });
});

it('does not wait in stage 1 for media whose files are gone', async () => {
  const fixture = await createPublishedFixture();
  await rm(fixture.directories.mediaDirectory, { recursive: true });

  await publishFirstStage(fixture);

  expect((await readSight(database, 'free')).audio).toEqual({});
});

it('publishes another destination in stage 1 with no tile region', async () => {
  const fixture = await createPublishedFixture();
  await fixture.writeContentFile(
    'village/destination.yaml',
    await fixture.readContentFile('town/destination.yaml'),
  );
  await fixture.writeContentFile(
    'village/schematic.geojson',
    JSON.stringify(createSchematic('Lane')),
  );

  await publishFirstStage(fixture);

  const { records } = await readPublishedCatalogue(database);
  expect(records.destinations.find(({ id }) => id === 'village')).toMatchObject({
    tileRegion: null,
  });
});
