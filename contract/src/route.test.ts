import { expect, it } from 'vitest';

import { routeQuerySchema } from './route.ts';

it('parses coordinates as JavaScript prints them', () => {
  expect(routeQuerySchema.parse({ from: '41.69,-44', to: `${0.0000001},0` })).toEqual({
    from: { lat: 41.69, lng: -44 },
    to: { lat: 0.0000001, lng: 0 },
  });
});

it.each(['', '41.69', '41.69,', '1,2,3', '0x10,1', '90.1,0', '0,181'])('refuses "%s"', (from) => {
  expect(routeQuerySchema.safeParse({ from, to: '0,0' }).success).toBe(false);
});
