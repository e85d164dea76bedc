import { expect, it } from 'vitest';

import { isNoteValid, validateTripDetails } from './validation';

const DETAILS = { name: 'Summer', startDate: '2027-06-01', endDate: '2027-06-03' };

it.each(['a', '🍇', '🇬🇪', '👨‍👩‍👧‍👦'])('accepts a name of 60 × %s and refuses 61', (character) => {
  expect(validateTripDetails({ ...DETAILS, name: character.repeat(60) })).toEqual({});
  expect(validateTripDetails({ ...DETAILS, name: character.repeat(61) })).toEqual({
    name: 'nameTooLong',
  });
});

it('refuses a name of spaces as empty', () => {
  expect(validateTripDetails({ ...DETAILS, name: '   ' })).toEqual({ name: 'nameRequired' });
});

it('refuses one letter with thousands of combining marks', () => {
  const name = `a${'\u0301'.repeat(5000)}`;

  expect(validateTripDetails({ ...DETAILS, name })).toEqual({ name: 'nameTooLong' });
});

it.each([
  ['2027-05-31', 'endBeforeStart'],
  ['2027-06-01', undefined],
  ['2027-06-30', undefined],
  ['2027-07-01', 'tooManyDays'],
])('gives endDate %s the error %s', (endDate, error) => {
  expect(validateTripDetails({ ...DETAILS, endDate }).endDate).toBe(error);
});

it('limits a note to 200 characters', () => {
  expect([200, 201].map((length) => isNoteValid('🍇'.repeat(length)))).toEqual([true, false]);
});
