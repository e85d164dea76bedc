import { expect, it } from 'vitest';

import * as messageGroups from './messages';
import { translators } from './translator';

const GEORGIAN_CAPITAL_LETTER = /[\u1C90-\u1CBF]/;

function getPlaceholders(message) {
  return [...new Set(JSON.stringify(message).match(/\{\{\w+\}\}/g))].sort();
}

it.each([
  [1, '1 остановка'],
  [2, '2 остановки'],
  [5, '5 остановок'],
  [11, '11 остановок'],
  [21, '21 остановка'],
])('writes %i stops in Russian', (count, expectedText) => {
  expect(translators.ru.t('common.stopCount', { count })).toBe(expectedText);
});

it('keeps a Georgian noun singular after a number', () => {
  expect(translators.ka.t('common.stopCount', { count: 5 })).toBe('5 გაჩერება');
});

it('inserts a value as plain text', () => {
  expect(translators.en.t('sight.photoCredit', { author: '{{licence}} $&', licence: 'CC0' })).toBe(
    'Photo: {{licence}} $& · CC0',
  );
});

it.each(['ru', 'ka'])('has the English placeholders in every "%s" message', (lang) => {
  for (const group of Object.values(messageGroups)) {
    for (const [key, message] of Object.entries(group.en)) {
      expect(getPlaceholders(group[lang][key]), key).toEqual(getPlaceholders(message));
    }
  }
});

it('has no upper-case Georgian letter', () => {
  expect(JSON.stringify(messageGroups)).not.toMatch(GEORGIAN_CAPITAL_LETTER);
});

it.each([
  ['en', 42, '42\u00A0m'],
  ['en', 996, '1\u00A0km'],
  ['ru', 2740, '2,7\u00A0км'],
  ['ka', 21_400, '21\u00A0კმ'],
])('formats a distance in "%s": %i m', (lang, distanceM, expectedText) => {
  expect(translators[lang].formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  ['en', '2027-06-01', '2027-06-03', '1–3 June 2027'],
  ['ru', '2027-05-30', '2027-06-03', '30 мая – 3 июня 2027'],
])('formats a date range in "%s"', (lang, startDate, endDate, expectedText) => {
  expect(translators[lang].formatDateRange(startDate, endDate)).toBe(expectedText);
});
