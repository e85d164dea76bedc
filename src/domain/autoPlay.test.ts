import { describe, expect, it } from 'vitest';

import { createLocationFix } from '@/testing/tourFixtures';

import { findNextStopId, findTriggeredStopIds, findTriggeredStops } from './autoPlay';

const stop = { id: 'south', lat: 41.69, lng: 44.8, radiusM: null };
const northStop = { ...stop, ...createLocationFix(stop, { distanceM: 60 }), id: 'north' };

describe('findTriggeredStops', () => {
  it('accepts an accuracy of exactly 50 m', () => {
    expect(findTriggeredStops(createLocationFix(stop, { accuracyM: 50 }), [stop], 50)).toEqual([
      stop,
    ]);
  });

  it.each([50.1, null, -1])('ignores a fix whose accuracy is %s', (accuracyM) => {
    expect(findTriggeredStops(createLocationFix(stop, { accuracyM }), [stop], 50)).toEqual([]);
  });

  it("prefers the stop's own radius to the default", () => {
    const fix = createLocationFix(stop, { distanceM: 40 });

    expect(findTriggeredStops(fix, [{ ...stop, radiusM: 30 }], 50)).toEqual([]);
  });

  it('returns the nearest stop first', () => {
    const fix = createLocationFix(stop, { distanceM: 40 });

    expect(findTriggeredStops(fix, [stop, northStop], 50)).toEqual([northStop, stop]);
  });
});

describe('findTriggeredStopIds', () => {
  it('orders an unsorted batch by timestamp', () => {
    const fixes = [createLocationFix(stop), createLocationFix(northStop, { ageMs: 5000 })];
    const options = { defaultRadiusM: 50, deliveredAtMs: Date.now() };

    expect(findTriggeredStopIds(fixes, [stop, northStop], options)).toEqual(['north', 'south']);
  });
});

describe('findNextStopId', () => {
  it.each([
    ['the first stop at the start', [], 'a'],
    ['the following stop after joining in the middle', ['c'], 'd'],
    ['the preceding stop when walking backwards', ['d', 'c'], 'b'],
    ['the following stop after two neighbours triggered out of order', ['b', 'd', 'c'], 'e'],
    ['the nearest missed stop after the last one', ['a', 'd', 'e'], 'c'],
    ['nothing once all are reached', ['a', 'b', 'c', 'd', 'e'], undefined],
  ])('returns %s', (_name, reachedIds, expectedId) => {
    expect(findNextStopId(['a', 'b', 'c', 'd', 'e'], reachedIds)).toBe(expectedId);
  });
});
