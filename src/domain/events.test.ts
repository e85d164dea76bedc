import { expect, it } from 'vitest';

import { createPlace } from '../../dev/fakes/catalogue/recordBuilders';
import {
  createDateRange,
  getTbilisiDate,
  hasEventEnded,
  isEventInRange,
  setRangeBound,
} from './events';

const event = createPlace({
  id: 'festival',
  destinationId: 'tbilisi',
  category: 'event',
  name: { en: 'Festival' },
  lat: 41.7,
  lng: 44.8,
  eventStart: '2027-06-10',
  eventEnd: '2027-06-12',
});

it.each([
  ['2027-06-12T23:59:59+04:00', false],
  ['2027-06-13T00:00:00+04:00', true],
  ['2027-06-12T14:00:00-07:00', true],
  ['2027-06-13T04:00:00+09:00', false],
])('at %s, whether an event that ends on 12 June in Tbilisi has ended is %s', (now, expected) => {
  expect(hasEventEnded(event, getTbilisiDate(Date.parse(now)))).toBe(expected);
});

it.each([
  ['2027-06-01', '2027-06-09', false],
  ['2027-06-01', '2027-06-10', true],
  ['2027-06-11', '2027-06-11', true],
  ['2027-06-12', '2027-06-30', true],
  ['2027-06-13', '2027-06-30', false],
])('whether an event of 10–12 June is in %s to %s is %s', (startDate, endDate, expected) => {
  expect(isEventInRange(event, { startDate, endDate })).toBe(expected);
});

it.each([
  ['startDate', '2027-06-20'],
  ['endDate', '2027-06-01'],
] as const)('moves the other bound when %s would reverse the range', (bound, date) => {
  const range = { startDate: '2027-06-10', endDate: '2027-06-12' };

  expect(setRangeBound(range, bound, date)).toEqual({ startDate: date, endDate: date });
});

it('counts the start date as the first day of a range', () => {
  expect(createDateRange('2027-12-28', 7).endDate).toBe('2028-01-03');
});
