import { getMediaFileName } from '@ambavi/contract';
import { expect, it } from 'vitest';

import { createDestination, createDraft, getMediaUrl } from '../testing/drafts.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';
import { commitPublication } from './commitPublication.ts';
import { readMediaReferencedSince } from './mediaReferences.ts';

const { database } = await useTestDatabase();

const FAR_FUTURE = new Date('2999-01-01');
const PARK_AUDIO = getMediaFileName(getMediaUrl('park narration', 'mp3'));
const draftWithoutPark = createDraft({ sights: createDraft().sights.slice(0, 2) });

async function isReferencedSince(fileName: string, since: Date) {
  return (await readMediaReferencedSince(database, since)).fileNames.has(fileName);
}

it('keeps current media however old its publication is', async () => {
  await commitPublication(database, createDraft());

  expect(await isReferencedSince(PARK_AUDIO, FAR_FUTURE)).toBe(true);
});

it('counts from the publication that dropped a file', async () => {
  await commitPublication(database, createDraft());
  const { cursor } = await commitPublication(database, draftWithoutPark);
  await commitPublication(database, { ...draftWithoutPark, tips: [] });
  const droppedAtMs = Date.parse(cursor!);

  expect(await isReferencedSince(PARK_AUDIO, new Date(droppedAtMs))).toBe(true);
  expect(await isReferencedSince(PARK_AUDIO, new Date(droppedAtMs + 1))).toBe(false);
});

it('keeps a file that returns', async () => {
  await commitPublication(database, createDraft());
  await commitPublication(database, draftWithoutPark);
  await commitPublication(database, createDraft());

  expect(await isReferencedSince(PARK_AUDIO, FAR_FUTURE)).toBe(true);
});

it("keeps the files and tile region of a withdrawn tour's pack", async () => {
  await commitPublication(database, createDraft());
  const destinations = [{ ...createDestination(), tileRegionId: 'tbilisi-2' }];
  await commitPublication(database, createDraft({ destinations, tours: [], packs: [] }), {
    allowWithdrawal: true,
  });

  const media = await readMediaReferencedSince(database, FAR_FUTURE);

  expect(media.tileRegionIds).toEqual(new Set(['tbilisi-1', 'tbilisi-2']));
  expect(media.fileNames).toContain(getMediaFileName(getMediaUrl('texts', 'json')));
});
