import { expect, it } from 'vitest';

import { createPinIndex } from './pins';

const pins = [
  { lat: 41.69, lng: 44.8 },
  { lat: 41.6905, lng: 44.8005 },
];
const bbox = [44.7, 41.6, 44.9, 41.8];

it('clusters neighbouring pins below zoom 14', () => {
  expect(createPinIndex(pins)(bbox, 13.9)).toMatchObject({ pins: [], clusters: [{ pinCount: 2 }] });
});

it('shows each pin from zoom 14', () => {
  expect(createPinIndex(pins)(bbox, 14)).toEqual({ pins, clusters: [] });
});

it('omits pins outside the bounding box', () => {
  expect(createPinIndex(pins)([41, 41, 42, 42], 15).pins).toEqual([]);
});
