import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { encodePolyline } from '@ambavi/contract';
import { expect, it } from 'vitest';

import { getMediaLayout } from '../mediaLayout.ts';
import { CORNER, END, FOOTPATH, ROAD, START, writeOsmExtract } from '../testing/osmExtract.ts';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.ts';
import { buildRouteGraph } from './routeGraph.ts';
import { createRouter } from './router.ts';

async function buildRouter() {
  const mediaDirectory = await createTemporaryDirectory();
  const pbfPath = await writeOsmExtract([ROAD, FOOTPATH]);
  const graph = await buildRouteGraph(pbfPath, mediaDirectory);
  return { mediaDirectory, pbfPath, graph, router: createRouter(mediaDirectory) };
}

it.each([
  ['walk', [START, END]],
  ['drive', [START, CORNER, END]],
] as const)('follows the streets that are open to travel mode %s', async (travelMode, expected) => {
  const { router } = await buildRouter();

  expect(await router.findRoute(START, END, travelMode)).toMatchObject({
    route: { polyline: encodePolyline([...expected]) },
  });
});

it('reuses the graph of an unchanged extract', async () => {
  const { mediaDirectory, pbfPath, graph } = await buildRouter();

  expect(await buildRouteGraph(pbfPath, mediaDirectory)).toEqual({ ...graph, isCached: true });
});

it('keeps the current graph when an extract is corrupt', async () => {
  const { mediaDirectory, router } = await buildRouter();
  const corruptPath = path.join(mediaDirectory, 'corrupt.osm.pbf');
  await writeFile(corruptPath, 'not a PBF');

  await expect(buildRouteGraph(corruptPath, mediaDirectory)).rejects.toThrow(corruptPath);
  expect((await router.findRoute(START, END, 'walk')).status).toBe('found');
});

it('keeps only the current and the previous graph', async () => {
  const { mediaDirectory } = await buildRouter();

  const second = await buildRouteGraph(await writeOsmExtract([ROAD]), mediaDirectory);
  const third = await buildRouteGraph(await writeOsmExtract([FOOTPATH]), mediaDirectory);

  expect(new Set(await readdir(getMediaLayout(mediaDirectory).routingDirectory))).toEqual(
    new Set(['current', second.graphId, third.graphId]),
  );
});
