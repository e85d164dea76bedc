import { expect, it } from 'vitest';

import { type Coverage, findTile, listTilesInBoundingBox, selectTiles } from './selectTiles.ts';

const METRES_PER_DEGREE = 111_195;
const sight = { lat: 41.69, lng: 44.8 };
const coverage: Coverage = {
  bbox: [44.7, 41.65, 44.9, 41.8],
  overviewZoom: 14,
  sights: [sight],
  routes: [],
};
const path = [
  { lat: 41.75, lng: 44.75 },
  { lat: 41.75, lng: 44.78 },
];
const routeMiddle = { lat: 41.75, lng: 44.765 };

function moveNorth(point: typeof sight, distanceM: number) {
  return { ...point, lat: point.lat + distanceM / METRES_PER_DEGREE };
}

it.each([8, 14])('covers the whole bbox at zoom %i', (z) => {
  expect(selectTiles(coverage)).toEqual(
    expect.arrayContaining(listTilesInBoundingBox(coverage.bbox, z)),
  );
});

it.each([-149, 149])('covers a point %i m north of a sight at zoom 17', (distanceM) => {
  expect(selectTiles(coverage)).toContainEqual(findTile(moveNorth(sight, distanceM), 17));
});

it('omits zoom 17 far from every sight', () => {
  expect(selectTiles(coverage)).not.toContainEqual(findTile(moveNorth(sight, 400), 17));
});

it('covers the middle of a long walking segment at zoom 17', () => {
  const tiles = selectTiles({ ...coverage, routes: [{ path, travelMode: 'walk' }] });

  expect(tiles).toContainEqual(findTile(routeMiddle, 17));
});

it('omits zoom 17 along a drive', () => {
  const tiles = selectTiles({ ...coverage, routes: [{ path, travelMode: 'drive' }] });

  expect(tiles).not.toContainEqual(findTile(routeMiddle, 17));
});

it('fills a tall screen that is centred on a tour', () => {
  const tiles = selectTiles({ ...coverage, routes: [{ path, travelMode: 'walk' }] });

  expect(tiles).toContainEqual(findTile(moveNorth(routeMiddle, 1600), 15));
});
