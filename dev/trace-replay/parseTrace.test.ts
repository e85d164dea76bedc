import { expect, it } from 'vitest';

import { parseTrace } from './parseTrace';

const TIME = '<time>2027-06-01T10:00:00Z</time>';

function createGpx(point) {
  return `<?xml version="1.0"?><gpx><trk><trkseg>${point}</trkseg></trk></gpx>`;
}

it('reads the position, accuracy and time of a point', () => {
  const gpx = createGpx(`<trkpt lat="41.69" lon="44.8"><accuracy>3.5</accuracy>${TIME}</trkpt>`);

  expect(parseTrace(gpx)).toEqual([
    { lat: 41.69, lng: 44.8, accuracyM: 3.5, timestampMs: Date.UTC(2027, 5, 1, 10) },
  ]);
});

it('reads a missing accuracy as unknown', () => {
  expect(
    parseTrace(createGpx(`<trkpt lat="41.69" lon="44.8">${TIME}</trkpt>`))[0].accuracyM,
  ).toBeNull();
});

it('refuses a point without a time, and names the field', () => {
  expect(() => parseTrace(createGpx('<trkpt lat="41.69" lon="44.8"/>'))).toThrow(/time/);
});
