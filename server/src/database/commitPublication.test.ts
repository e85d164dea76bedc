import { describe, expect, it } from 'vitest';

import {
  createDestination,
  createDraft,
  createPack,
  createPackFile,
  createSight,
  createTip,
  createTour,
} from '../testing/drafts.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';
import { commitPublication } from './commitPublication.ts';
import type { DraftPack } from './draft.ts';
import { planPublication } from './planPublication.ts';
import { readPublishedCatalogue } from './publishedState.ts';

const { database } = await useTestDatabase();

const EMPTY_DRAFT = createDraft({ destinations: [], tours: [], sights: [], tips: [], packs: [] });

async function publishPacks(packs: DraftPack[]) {
  await commitPublication(database, createDraft({ packs }));
  const { records } = await readPublishedCatalogue(database);
  return records.tours.find((tour) => tour.id === 'old-town');
}

describe('versions', () => {
  it('changes nothing when the draft is unchanged', async () => {
    await commitPublication(database, createDraft());
    const before = await readPublishedCatalogue(database);

    const result = await commitPublication(database, createDraft());

    expect(result).toMatchObject({ hasChanges: false, cursor: before.cursor });
    expect(await readPublishedCatalogue(database)).toEqual(before);
  });

  it('treats an undefined property as an absent one', async () => {
    await commitPublication(database, createDraft());
    const tip = { ...createTip('cash'), title: { en: 'cash', ru: undefined } };

    expect((await planPublication(database, createDraft({ tips: [tip] }))).hasChanges).toBe(false);
  });

  it('raises the version of the changed language alone', async () => {
    const english = createPack('tour', 'old-town');
    await publishPacks([english, createPack('tour', 'old-town', { lang: 'ru' })]);

    const tour = await publishPacks([
      english,
      createPack('tour', 'old-town', { lang: 'ru', content: 'new texts' }),
    ]);

    expect(tour).toMatchObject({
      version: 2,
      packSizeBytes: 5,
      packs: { en: { version: 1, sizeBytes: 5 }, ru: { version: 2, sizeBytes: 9 } },
    });
  });

  it('drops the summary of a pack that the draft omits', async () => {
    await publishPacks([createPack('tour', 'old-town')]);

    expect((await publishPacks([]))?.packs).toEqual({});
  });

  it.each([
    ['second', 2],
    ['third', 3],
  ])('continues the version of a pack that returns with %s content', async (content, expected) => {
    await publishPacks([createPack('tour', 'old-town', { content: 'first' })]);
    await publishPacks([createPack('tour', 'old-town', { content: 'second' })]);
    await publishPacks([]);

    const tour = await publishPacks([createPack('tour', 'old-town', { content })]);

    expect(tour?.packs.en?.version).toBe(expected);
  });

  it('gives concurrent commits distinct cursors', async () => {
    const drafts = ['a', 'b', 'c', 'd'].map((id) => createDraft({ tips: [createTip(id)] }));

    const results = await Promise.all(drafts.map((draft) => commitPublication(database, draft)));

    expect(new Set(results.map((result) => result.cursor)).size).toBe(4);
    expect((await readPublishedCatalogue(database)).records.tips).toHaveLength(1);
  });
});

describe('planPublication', () => {
  it('lists the changes and writes none', async () => {
    const { cursor } = await commitPublication(database, createDraft());

    const plan = await planPublication(
      database,
      createDraft({
        tours: [createTour('old-town', ['narikala'])],
        sights: [createSight('narikala', 'new narration')],
        tips: [createTip('cash'), createTip('taxi')],
        packs: [createPack('tour', 'old-town', { content: 'new texts' })],
      }),
    );

    expect(plan).toMatchObject({
      addedIds: { tips: ['taxi'] },
      changedIds: { sights: ['narikala'], tips: [] },
      removedIds: { sights: ['park'], tours: [] },
      withdrawnTourIds: ['art'],
      packVersionChanges: [{ ownerId: 'old-town', lang: 'en', previousVersion: 1, version: 2 }],
    });
    expect((await readPublishedCatalogue(database)).cursor).toBe(cursor);
  });
});

describe('withdrawal', () => {
  it('is refused without allowWithdrawal', async () => {
    const { cursor } = await commitPublication(database, createDraft());

    await expect(commitPublication(database, EMPTY_DRAFT)).rejects.toThrow(
      'withdraw tour "old-town"',
    );
    expect((await readPublishedCatalogue(database)).cursor).toBe(cursor);
  });

  it('covers a change of productId', async () => {
    await commitPublication(database, createDraft());
    const tours = createDraft().tours.map((tour) => ({ ...tour, productId: `new.${tour.id}` }));

    await expect(commitPublication(database, createDraft({ tours }))).rejects.toThrow('productId');
  });

  it('keeps the tour with its packs, sights and destination', async () => {
    await commitPublication(database, createDraft());

    await commitPublication(database, EMPTY_DRAFT, { allowWithdrawal: true });

    expect(await readPublishedCatalogue(database)).toMatchObject({
      records: {
        destinations: [{ id: 'tbilisi' }],
        tours: [{ isWithdrawn: true }, { isWithdrawn: true, version: 1 }],
        sights: [{ id: 'gallery' }, { id: 'narikala' }],
      },
      packs: [{ packType: 'tour', ownerId: 'old-town', version: 1 }],
    });
  });

  it('needs the flag only once', async () => {
    await commitPublication(database, createDraft());
    await commitPublication(database, EMPTY_DRAFT, { allowWithdrawal: true });

    expect((await commitPublication(database, EMPTY_DRAFT)).hasChanges).toBe(false);
  });

  it('ends when the tour returns', async () => {
    await commitPublication(database, createDraft());
    await commitPublication(database, EMPTY_DRAFT, { allowWithdrawal: true });

    expect(await publishPacks(createDraft().packs)).toMatchObject({
      isWithdrawn: false,
      version: 1,
    });
  });
});

describe('invariants', () => {
  it('refuses two tours with one productId', async () => {
    const tours = createDraft().tours.map((tour) => ({ ...tour, productId: 'same' }));

    await expect(planPublication(database, createDraft({ tours }))).rejects.toThrow(
      'share productId "same"',
    );
  });

  it('explains why a published tour cannot be renamed', async () => {
    await commitPublication(database, createDraft());
    const tours = createDraft().tours.map((tour) => ({ ...tour, id: `new-${tour.id}` }));

    await expect(planPublication(database, createDraft({ tours }))).rejects.toThrow(
      'which stays with "old-town" although its file was removed or renamed',
    );
  });

  it('refuses a free sight that uses paid audio', async () => {
    const sights = [createSight('narikala'), createSight('park', 'narikala narration')];

    await expect(planPublication(database, createDraft({ sights }))).rejects.toThrow(
      'free sight "park": audio.en is also paid audio of tour "old-town"',
    );
  });

  it('refuses a guide that lists paid audio', async () => {
    const files = [createPackFile('narikala narration', 'audio')];
    const packs = [{ ...createPack('guide', 'tbilisi'), files }];

    await expect(planPublication(database, createDraft({ packs }))).rejects.toThrow(
      'pack guide/tbilisi/en',
    );
  });

  it('rolls back when a later statement fails', async () => {
    await commitPublication(database, createDraft());
    const before = await readPublishedCatalogue(database);
    const duplicatePacks = [createPack('guide', 'batumi'), createPack('guide', 'batumi')];
    const destinations = [createDestination(), createDestination('batumi')];

    await expect(
      commitPublication(database, createDraft({ destinations, packs: duplicatePacks })),
    ).rejects.toThrow('insert into "packs"');
    expect(await readPublishedCatalogue(database)).toEqual(before);
  });

  it('stores any text unchanged', async () => {
    const tips = [createTip('cash', `'; drop table records; -- \u0000 \\ " ლარი 💶`)];

    await commitPublication(database, createDraft({ tips }));

    expect((await readPublishedCatalogue(database)).records.tips).toEqual(tips);
  });
});
