import { encodePolyline, routeResponseSchema } from '@ambavi/contract';
import { expect, it } from 'vitest';

import { buildRouteGraph } from '../../routing/routeGraph.ts';
import { CORNER, END, FOOTPATH, ROAD, START, writeOsmExtract } from '../../testing/osmExtract.ts';
import { readRefusal, startTestServer, type TestServer } from '../../testing/testServer.ts';
import { useTestDatabase } from '../../testing/useTestDatabase.ts';

const { databaseUrl } = await useTestDatabase();

const ROUTE_URL = `/route?from=${START.lat},${START.lng}&to=${END.lat},${END.lng}`;

async function startRoutingServer() {
  const server = await startTestServer(databaseUrl, { rateLimitPerMinute: 100_000 });
  await buildRouteGraph(await writeOsmExtract([ROAD]), server.mediaDirectory);
  return server;
}

async function getRoute(server: TestServer) {
  return routeResponseSchema.parse(await (await server.get(ROUTE_URL)).json());
}

it('returns a walking route at 1.3 m/s', async () => {
  const route = await getRoute(await startRoutingServer());

  expect(route.polyline).toBe(encodePolyline([START, CORNER, END]));
  expect(route.distanceM).toBeCloseTo(777, -1);
  expect(route.distanceM / route.durationS).toBeCloseTo(1.3, 1);
});

it('answers 503 when there is no graph', async () => {
  const server = await startTestServer(databaseUrl);

  expect(await readRefusal(await server.get(ROUTE_URL))).toEqual([503, 'no_graph']);
});

it.each(['from=41.69,44.8&to=41.71,44.82', 'from=0,0&to=0,0', 'from=90,180&to=90,-180'])(
  'answers 404 far from any street: %s',
  async (query) => {
    const server = await startRoutingServer();

    expect(await readRefusal(await server.get(`/route?${query}`))).toEqual([404, 'no_route']);
  },
);

it('switches to a new graph without a failed request', async () => {
  const server = await startRoutingServer();
  let isBuilding = true;

  const building = buildRouteGraph(
    await writeOsmExtract([ROAD, FOOTPATH]),
    server.mediaDirectory,
  ).finally(() => (isBuilding = false));
  while (isBuilding) await getRoute(server);
  await building;

  expect((await getRoute(server)).polyline).toBe(encodePolyline([START, END]));
});
