import { type Coordinate, encodePolyline, getPathLengthM } from '@ambavi/contract';
import { expect, it } from 'vitest';

import type { Router } from '../../routing/router.ts';
import { loadContent } from '../content/loadContent.ts';
import { TOUR_FILE, createContentFixture } from '../testing/contentFixture.ts';
import { buildTourRoute } from './tourRoutes.ts';

const waypoint = { lat: 41.6915, lng: 44.8005 };

async function buildRoute(router: Router | null) {
  const fixture = await createContentFixture();
  await fixture.editRecord(TOUR_FILE, { waypoints: { 'stop-2': [[waypoint.lat, waypoint.lng]] } });
  const { content } = await loadContent(fixture.directories.contentDirectory);
  return buildTourRoute(content.tours[0]!, content, router);
}

function createRouterVia(corner: Coordinate): Router {
  return {
    async findRoute(from, to) {
      const path = [from, corner, to];
      const route = {
        polyline: encodePolyline(path),
        distanceM: getPathLengthM(path),
        durationS: 99,
      };
      return { status: 'found', route };
    },
  };
}

it('follows the waypoints at walking speed when there is no graph', async () => {
  const { path, legs } = await buildRoute(null);

  expect(path[1]).toEqual(waypoint);
  expect(legs.slice(0, 2)).toEqual([
    { distanceM: 139, durationS: 107 },
    { distanceM: 111, durationS: 86 },
  ]);
});

it('follows the waypoints where the graph has no route', async () => {
  const { path } = await buildRoute({ findRoute: async () => ({ status: 'no_route' }) });

  expect(path).toContainEqual(waypoint);
});

it('prefers the route of the graph', async () => {
  const { path, legs } = await buildRoute(createRouterVia({ lat: 41.6915, lng: 44.7995 }));

  expect(path).not.toContainEqual(waypoint);
  expect(legs[0]?.durationS).toBe(99);
});

it('prefers the waypoints to a long detour', async () => {
  const { path } = await buildRoute(createRouterVia({ lat: 41.6915, lng: 44.79 }));

  expect(path).toContainEqual(waypoint);
});

it('prefers the waypoints to a route that ends far from its stops', async () => {
  const street = [
    { lat: 41.691, lng: 44.803 },
    { lat: 41.692, lng: 44.803 },
  ];
  const route = { polyline: encodePolyline(street), distanceM: 111, durationS: 99 };

  const { path } = await buildRoute({ findRoute: async () => ({ status: 'found', route }) });

  expect(path).not.toContainEqual(street[0]);
});
