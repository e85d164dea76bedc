import { expect, it } from 'vitest';

import { applyCatalogueResponse } from './catalogue.ts';
import type { Tip } from './records.ts';

const EMPTY = { destinations: [], tours: [], sights: [], places: [], tips: [] };

function createTip(id: string, body = 'old'): Tip {
  return { id, destinationId: null, category: 'money', title: { en: id }, body: { en: body } };
}

const current = { ...EMPTY, tips: [createTip('kept'), createTip('edited'), createTip('deleted')] };
const response = {
  ...EMPTY,
  tips: [createTip('edited', 'new')],
  deletedIds: { ...EMPTY, tips: ['deleted'], sights: ['kept'] },
  cursor: '2026-01-01T00:00:00.000Z',
};

it('merges changes and deletions by record type', () => {
  const { tips } = applyCatalogueResponse(current, { ...response, isFullSnapshot: false });

  expect(tips).toEqual([createTip('kept'), createTip('edited', 'new')]);
});

it('replaces everything with a full snapshot', () => {
  const { tips } = applyCatalogueResponse(current, { ...response, isFullSnapshot: true });

  expect(tips).toEqual(response.tips);
});
