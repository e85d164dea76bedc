import { expect, it } from 'vitest';

import { FIXED_RECORDS } from '../../../dev/fakes/catalogue/fixedRecords';
import { createCatalogue } from '../catalogue';
import { findLatestStop, suggestStops } from './suggestions';
import { createTestTrip } from './testing/trips';

const catalogue = createCatalogue(FIXED_RECORDS);

function suggestIds(options) {
  return suggestStops(catalogue, { destinationId: 'tbilisi', date: '2027-06-01', ...options }).map(
    ({ id }) => id,
  );
}

it('suggests the records nearest to the origin first', () => {
  const ids = suggestIds({ origin: catalogue.sights.get('metekhi') });

  expect([ids[0], ids.at(-1)]).toEqual(['wine-cellar', 'turtle-lake']);
});

it('suggests an event on its own dates only', () => {
  expect(suggestIds({ date: '2099-10-04' })).toContain('autumn-festival');
  expect(suggestIds({ date: '2099-10-05' })).not.toContain('autumn-festival');
});

it('continues an empty day from the day before', () => {
  const trip = createTestTrip([['metekhi', 'piazza'], [], ['sameba']]);

  expect(findLatestStop(catalogue, trip, 1).id).toBe('piazza');
});
