import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDistanceM } from '@ambavi/contract';

import { createLocationFix } from '@/testing/tourFixtures';

import { parseTrace } from './parseTrace';
import { replayTrace } from './replayTrace';

const START = { lat: 41.69, lng: 44.8 };
const WALKING_SPEED_MPS = 1.3;
const SOURCE_DATA_DIRECTORY = process.env.SOURCE_DATA_DIRECTORY;

/** The specification's rule, restated: a stop triggers with the first batch that holds a qualifying fix. */
function getExpectedTriggers(stops, batches) {
  return stops.flatMap((stop) => {
    const isQualifying = (fix) =>
      fix.accuracyM <= 50 && getDistanceM(fix, stop) <= (stop.radiusM ?? 50);
    const batch = batches.find((fixes) => fixes.some(isQualifying));
    if (!batch) return [];
    return { stopId: stop.id, triggeredAt: new Date(batch.at(-1).timestampMs).toISOString() };
  });
}

function sortByStopId(triggers) {
  return [...triggers].sort((first, second) => first.stopId.localeCompare(second.stopId));
}

/** A walk due north: batches of fixes at 1 Hz with position noise, each followed by a gap. */
function createWalk(batchShapes) {
  let elapsedS = 0;
  return batchShapes.map(({ samples, gapS }) => {
    const fixes = samples.map(({ noiseM, accuracyM }) => {
      elapsedS += 1;
      const distanceM = elapsedS * WALKING_SPEED_MPS + noiseM;
      return {
        ...createLocationFix(START, { distanceM, accuracyM }),
        timestampMs: elapsedS * 1000,
      };
    });
    elapsedS += gapS;
    return fixes;
  });
}

it('triggers each stop once, on its first qualifying fix, in noisy walks with gaps and batches', () => {
  const sample = fc.record({
    noiseM: fc.integer({ min: -30, max: 30 }),
    accuracyM: fc.integer({ min: 3, max: 90 }),
  });
  const batchShape = fc.record({
    samples: fc.array(sample, { minLength: 1, maxLength: 20 }),
    gapS: fc.nat(40),
  });
  const stops = [null, 30, null, 150, null].map((radiusM, index) => ({
    ...createLocationFix(START, { distanceM: 100.5 + index * 90 }),
    id: `stop-${index}`,
    radiusM,
  }));

  fc.assert(
    fc.property(fc.array(batchShape, { minLength: 30, maxLength: 60 }), (batchShapes) => {
      const batches = createWalk(batchShapes);

      expect(sortByStopId(replayTrace(stops, batches))).toEqual(
        getExpectedTriggers(stops, batches),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

describe.skipIf(!SOURCE_DATA_DIRECTORY)('recorded walks in SOURCE_DATA_DIRECTORY/traces', () => {
  it('triggers every stop along each walk once, on its first qualifying fix', () => {
    const directory = join(SOURCE_DATA_DIRECTORY, 'traces');
    const fileNames = readdirSync(directory).filter((name) => name.endsWith('.gpx'));
    expect(fileNames).not.toEqual([]);

    for (const fileName of fileNames) {
      const fixes = parseTrace(readFileSync(join(directory, fileName), 'utf8'));
      const stops = fixes
        .filter((_fix, index) => index % 60 === 30)
        .map((fix, index) => ({
          ...createLocationFix(fix, { distanceM: 20 }),
          id: `stop-${index}`,
          radiusM: null,
        }));
      const batches = fixes.map((fix) => [fix]);

      const triggers = replayTrace(stops, batches);

      expect(triggers).toHaveLength(stops.length);
      expect(sortByStopId(triggers)).toEqual(sortByStopId(getExpectedTriggers(stops, batches)));
    }
  });
});
