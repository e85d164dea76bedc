import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

import { type Coordinate, getDistanceM } from '@ambavi/contract';

import { readDirectoryConfig } from '../../server/src/config.ts';
import { loadContent } from '../../server/src/publishing/content/loadContent.ts';

const MAX_OFFSET_M = 50;

interface ReferenceFeature {
  geometry: { coordinates: [number, number] };
  properties: { osm_id?: string };
}

function readReferencePoints(directory: string): (Coordinate & { osmId?: string })[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.geojson'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).features,
    )
    .map(({ geometry, properties }: ReferenceFeature) => {
      const [lng, lat] = geometry.coordinates;
      return { osmId: properties.osm_id, lat, lng };
    });
}

it.runIf(process.env.SOURCE_DATA_DIRECTORY)(
  'has at least 90 % of sights within 50 m, or their radiusM, of their osmId',
  async () => {
    const { contentDirectory, sourceDataDirectory } = readDirectoryConfig(process.env);
    const points = readReferencePoints(path.join(sourceDataDirectory, 'reference'));
    const { sights } = (await loadContent(contentDirectory)).content;

    const unmatchedIds = sights
      .filter((sight) => {
        const maxOffsetM = Math.max(MAX_OFFSET_M, sight.radiusM ?? 0);
        const matches = points.filter(({ osmId }) => osmId && osmId === sight.osmId);
        return !matches.some((point) => getDistanceM(point, sight) <= maxOffsetM);
      })
      .map(({ id }) => id);

    expect(unmatchedIds.length / sights.length, unmatchedIds.join(', ')).toBeLessThanOrEqual(0.1);
  },
);
