import { expect, it } from 'vitest';

import { createLegs, getLegKey, MAX_ROUTES_JSON_LENGTH, mergeRoutes, sumLegs } from './legs';

const from = { lat: 41.69, lng: 44.8 };
const to = { lat: 41.69 + 900 / 111_195, lng: 44.8 };

it("takes 40 minutes from the router's 2,400 s for 900 m", () => {
  const routes = { [getLegKey({ from, to })]: { distanceM: 900, durationS: 2400, polyline: '' } };

  expect(sumLegs(createLegs([from, to], routes))).toEqual({
    distanceM: 900,
    durationMin: 40,
    isApproximate: false,
  });
});

it('estimates 12 minutes for 900 m without a route', () => {
  expect(sumLegs(createLegs([from, to], {}))).toMatchObject({
    durationMin: 12,
    isApproximate: true,
  });
});

it('drops the oldest routes beyond the size limit', () => {
  const route = { distanceM: 1, durationS: 1, polyline: '?'.repeat(MAX_ROUTES_JSON_LENGTH * 0.4) };

  const routes = mergeRoutes({ oldest: route, older: route }, { newest: route });

  expect(Object.keys(routes)).toEqual(['older', 'newest']);
});
