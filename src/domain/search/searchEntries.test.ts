import { describe, expect, it } from 'vitest';

import { getTypeLabels } from '@/i18n/searchLabels';

import { DESTINATIONS, FIXED_RECORDS } from '../../../dev/fakes/catalogue/fixedRecords';
import { SIGHTS } from '../../../dev/fakes/catalogue/fixedSights';
import { createText } from '../../../dev/fakes/catalogue/recordBuilders';
import { createCatalogue } from '../catalogue';
import { getEntryKey, type SearchEntry } from './entries';
import { searchEntries } from './searchEntries';
import { indexNames, indexTexts } from './searchIndex';

const catalogue = createCatalogue({
  ...FIXED_RECORDS,
  destinations: [
    ...FIXED_RECORDS.destinations,
    { ...DESTINATIONS.batumi, id: 'sighnaghi', name: { en: 'Sighnaghi' } },
  ],
  sights: [
    ...FIXED_RECORDS.sights,
    { ...SIGHTS.turtleLake, id: 'koruldi', name: { en: 'Koruldi', ru: 'Озёра Корульди' } },
    { ...SIGHTS.piazza, id: 'jvari', name: { en: 'Jvari Monastery' } },
    { ...SIGHTS.narikala, description: createText('Gunpowder.', 'Порох.', 'დენთი.') },
  ],
});
const nameIndex = await indexNames(catalogue, getTypeLabels);
const index = await indexTexts(nameIndex);

function findKeys(query: string, isIncluded = (_entry: SearchEntry) => true) {
  return searchEntries(index, query, isIncluded).map(getEntryKey);
}

describe('spelling', () => {
  it.each([
    ['narikala', 'sight:narikala'],
    ['Нарикала', 'sight:narikala'],
    ['ნარიყალა', 'sight:narikala'],
    ['ნარიყალა'.toUpperCase(), 'sight:narikala'],
    ['Nariqala', 'sight:narikala'],
    ['Signagi', 'destination:sighnaghi'],
    ['Сигнахи', 'destination:sighnaghi'],
    ['სიღნაღი', 'destination:sighnaghi'],
    ['Tsminda', 'sight:sameba'],
    ['Ts’minda', 'sight:sameba'],
    ['озера', 'sight:koruldi'],
    ['Джвари', 'sight:jvari'],
    ['harbour café', 'place:harbour-cafe'],
    ['sulfur baths', 'sight:abanotubani'],
  ])('ranks first for "%s": %s', (query, expectedKey) => {
    expect(findKeys(query)[0]).toBe(expectedKey);
  });

  it.each(['narikla', 'narikola', 'narikalta', 'narkiala'])(
    'tolerates the typo in "%s"',
    (query) => {
      expect(findKeys(query)).toEqual(['sight:narikala']);
    },
  );

  it('keeps the result at every keystroke of a name with a digraph', () => {
    const queries = ['me', 'met', 'mete', 'metek', 'metekh', 'metekhi', 'metekhi c', 'metekhi ch'];

    for (const query of queries) expect(findKeys(query)).toContain('sight:metekhi');
  });

  it('finds another form of a word, after the form that was typed', () => {
    expect(findKeys('озера')).toEqual(['sight:koruldi', 'sight:turtle-lake']);
  });
});

describe('ranking', () => {
  it('puts a destination before the records named after it, and those before the rest', () => {
    const keys = findKeys('batumi');

    expect(keys.slice(0, 2)).toEqual(['destination:batumi', 'tour:batumi-squares']);
    expect(keys).toContain('sight:piazza');
  });

  it('narrows a type by destination', () => {
    expect(findKeys('restaurants in batumi')).toEqual(['place:harbour-cafe']);
  });

  it('finds a type by its label in another language', () => {
    expect(findKeys('магазин')).toEqual(['place:carpet-gallery']);
  });

  it('ignores a word that nothing matches', () => {
    expect(findKeys('narikala zzzz')).toEqual(['sight:narikala']);
  });
});

describe('scope', () => {
  it('finds a tip by a word of its body', () => {
    expect(findKeys('lari')).toEqual(['tip:paying']);
  });

  it('finds names before the long texts are indexed', () => {
    expect(searchEntries(nameIndex, 'piazza', () => true).map(getEntryKey)).toEqual([
      'sight:piazza',
    ]);
  });

  it.each(['gunpowder', 'порох', 'დენთი'])(
    'does not match "%s" in a locked description',
    (query) => {
      expect(findKeys(query)).not.toContain('sight:narikala');
    },
  );

  it('leaves out the entries that the caller excludes', () => {
    expect(findKeys('batumi', ({ kind }) => kind === 'place')).toEqual(['place:harbour-cafe']);
  });

  it.each(['', ' ', 'n', 'zzzz', '.*', '((', '😀😀', '東京', 'zx'.repeat(31)])(
    'returns nothing for "%s"',
    (query) => {
      expect(findKeys(query)).toEqual([]);
    },
  );
});
