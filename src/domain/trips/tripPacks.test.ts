import { expect, it } from 'vitest';

import { TOURS } from '../../../dev/fakes/catalogue/fixedRecords';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { createCatalogue } from '../catalogue';
import { getPackKey } from '../packs';
import { createTestTrip } from './testing/trips';
import { findMissingPacks } from './tripPacks';

const catalogue = createCatalogue(createFakeServer().getRecords());
const ownedProducts = { [TOURS.oldTbilisi.productId]: true };

function findMissingKeys(sightIds, installedByKey = {}) {
  const context = { catalogue, ownedProducts, installedByKey, lang: 'en' };
  return findMissingPacks(createTestTrip([sightIds]), context).map(getPackKey);
}

it('needs only the tour for the stops of an owned tour', () => {
  expect(findMissingKeys(['metekhi', 'narikala'])).toEqual(['tour.old-tbilisi.en']);
});

it('needs the guide for the map of a tour that is not owned', () => {
  expect(findMissingKeys(['piazza'])).toEqual(['guide.batumi.en']);
});

it('needs the guide for a free sight beside an installed tour', () => {
  expect(findMissingKeys(['metekhi', 'sameba'], { 'tour.old-tbilisi.en': true })).toEqual([
    'guide.tbilisi.en',
  ]);
});
