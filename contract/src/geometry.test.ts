import { expect, it } from 'vitest';

import {
  decodePolyline,
  encodePolyline,
  estimateWalkingDurationS,
  getBearingDegrees,
  getDistanceM,
  getPathLengthM,
  isInsideBoundingBox,
  roundUpToMinutes,
} from './geometry.ts';

const ORIGIN = { lat: 0, lng: 0 };
const DEGREE_M = 111_195;

it.each([
  [ORIGIN, { lat: 1, lng: 0 }, DEGREE_M],
  [{ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, DEGREE_M],
  [{ lat: 60, lng: 0 }, { lat: 60, lng: 0.01 }, DEGREE_M / 200],
])('measures the distance from %o to %o', (from, to, expectedM) => {
  expect(getDistanceM(from, to)).toBeCloseTo(expectedM, 0);
});

it('sums the segments of a path', () => {
  expect(getPathLengthM([ORIGIN, { lat: 1, lng: 0 }, ORIGIN])).toBeCloseTo(2 * DEGREE_M, 0);
});

it.each([
  [{ lat: 1, lng: 0 }, 0],
  [{ lat: 0, lng: 1 }, 90],
  [{ lat: 0, lng: -1 }, 270],
])('gives the bearing to %o', (to, expectedDegrees) => {
  expect(getBearingDegrees(ORIGIN, to)).toBeCloseTo(expectedDegrees);
});

it('reads a bounding box as west, south, east, north', () => {
  expect(isInsideBoundingBox({ lat: 41, lng: 44 }, [44, 41, 45, 42])).toBe(true);
  expect(isInsideBoundingBox({ lat: 44, lng: 41 }, [44, 41, 45, 42])).toBe(false);
});

it.each([
  [78, 1],
  [79, 2],
])('rounds a walk of %d m up to %d min', (distanceM, expectedMinutes) => {
  expect(roundUpToMinutes(estimateWalkingDurationS(distanceM))).toBe(expectedMinutes);
});

it('keeps five decimals in a polyline', () => {
  const polyline = encodePolyline([{ lat: 41.693456, lng: 44.801234 }]);

  expect(decodePolyline(polyline)).toEqual([{ lat: 41.69346, lng: 44.80123 }]);
});
