import { expect, inject, it } from 'vitest';

import { LANGUAGES } from '@ambavi/contract';

import { fetchCatalogue } from './fetchCatalogue';

const { destinations, sights, tours, places, tips } = await fetchCatalogue();

it.each([
  ['destinations', 8, destinations],
  ['sights', 260, sights],
  ['tours', 16, tours],
  ['places', 80, places.filter(({ category }) => category !== 'event')],
  ['events', 12, places.filter(({ category }) => category === 'event')],
  ['tips', 40, tips],
])('lists enough %s: %i or more', (_recordType, minCount, records) => {
  expect(records.length).toBeGreaterThanOrEqual(minCount);
});

it('serves an image for every sight', async () => {
  for (const { id, images } of sights) {
    const response = await fetch(new URL(images[0].url, inject('apiUrl')), { method: 'HEAD' });

    expect([id, response.status, response.headers.get('content-type')]).toEqual([
      id,
      200,
      'image/webp',
    ]);
  }
});

it.each(LANGUAGES)('describes every sight in %s', (lang) => {
  expect(sights.filter(({ description }) => !description[lang]).map(({ id }) => id)).toEqual([]);
});

it.each(LANGUAGES)('has audio in %s for at least 95 in 100 sights', (lang) => {
  const sightsWithAudio = sights.filter(({ audio }) => audio[lang]);

  expect(sightsWithAudio.length / sights.length).toBeGreaterThanOrEqual(0.95);
});
