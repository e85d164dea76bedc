import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getDistanceM, getPathLengthM } from '@ambavi/contract';

import { findShortestOrder } from './shortestOrder';

const SEED = 20270601;
const TIMEOUT_MS = 60_000;

const pointArbitrary = fc
  .tuple(fc.nat(300), fc.nat(300))
  .map(([north, east]) => ({ lat: 41.68 + north / 10_000, lng: 44.78 + east / 10_000 }));

function findOptimalLengthM(from, remaining) {
  if (remaining.length === 0) return 0;
  return Math.min(
    ...remaining.map(
      (to, index) => getDistanceM(from, to) + findOptimalLengthM(to, remaining.toSpliced(index, 1)),
    ),
  );
}

it('matches an exhaustive search on 9 points', { timeout: TIMEOUT_MS }, () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 9, maxLength: 9 }), (points) => {
      const optimalLengthM = findOptimalLengthM(points[0], points.slice(1));
      expect(getPathLengthM(findShortestOrder(points))).toBeCloseTo(optimalLengthM, 1);
    }),
    { seed: SEED, numRuns: 30 },
  );
});

it('returns a permutation that keeps the first point and is no longer', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { maxLength: 40, size: 'max' }), (points) => {
      const order = findShortestOrder(points);
      expect(order[0]).toBe(points[0]);
      expect(order.map((point) => points.indexOf(point)).sort()).toEqual([...points.keys()].sort());
      expect(getPathLengthM(order)).toBeLessThanOrEqual(getPathLengthM(points));
    }),
    { seed: SEED },
  );
});

it('sorts 40 shuffled points of a line', () => {
  const line = Array.from({ length: 40 }, (_, index) => ({ lat: 41 + index / 1000, lng: 44 }));
  const shuffled = line.map((_, index) => line[(index * 17) % 40]);

  expect(findShortestOrder(shuffled)).toEqual(line);
});
