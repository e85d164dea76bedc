import { afterEach, expect, it, vi } from 'vitest';

import { createTestTrip } from './testing/trips';
import { findDayIndex, getDayCount, parseRefKeys, shiftDate, sortTrips, tripSchema } from './trip';

afterEach(() => vi.unstubAllEnvs());

it('keeps the dates of a trip made in Los Angeles and opened in Tbilisi', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const storedValue = JSON.stringify(createTestTrip([[], [], []], '2027-06-01'));
  vi.stubEnv('TZ', 'Asia/Tbilisi');

  const trip = tripSchema.parse(JSON.parse(storedValue));

  expect(new Date(2027, 5, 1).getTimezoneOffset()).toBe(-240);
  expect([trip.startDate, trip.endDate, getDayCount(trip)]).toEqual([
    '2027-06-01',
    '2027-06-03',
    3,
  ]);
});

it('counts 3 days across the clock change in Berlin', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  expect(getDayCount({ startDate: '2027-03-27', endDate: '2027-03-29' })).toBe(3);
  expect([1, 2].map((days) => shiftDate('2027-03-27', days))).toEqual(['2027-03-28', '2027-03-29']);
});

it.each([
  ['2027-05-31', 0],
  ['2027-06-03', 2],
  ['2027-06-04', 0],
])('maps %s to dayIndex %i', (date, dayIndex) => {
  expect(findDayIndex(createTestTrip([[], [], []]), date)).toBe(dayIndex);
});

it('sorts coming trips before past ones', () => {
  const startDates = ['2026-01-01', '2027-09-01', '2026-05-01', '2027-06-01'];
  const trips = startDates.map((date) => createTestTrip([[]], date));

  expect(sortTrips(trips, '2027-06-01').map((trip) => trip.startDate)).toEqual([
    '2027-06-01',
    '2027-09-01',
    '2026-05-01',
    '2026-01-01',
  ]);
});

it('skips malformed ref keys', () => {
  expect(parseRefKeys('tour:a,,sight,place:b')).toEqual([{ refType: 'place', refId: 'b' }]);
});

it('rejects a stored trip whose item is past its last day', () => {
  const trip = { ...createTestTrip([[], ['a']]), endDate: '2027-06-01' };

  expect(tripSchema.safeParse(trip).success).toBe(false);
});
