import { catalogueResponseSchema, packManifestSchema, type Tour } from '@ambavi/contract';

import type { FetchFunction } from '@/services';

import { createJsonResponse } from './responses';

function raiseSummaries(summaries: Tour['packs'], offset: number): Tour['packs'] {
  return Object.fromEntries(
    Object.entries(summaries).map(([lang, pack]) => [
      lang,
      { ...pack, version: pack.version + offset },
    ]),
  );
}

function raiseCatalogue(body: unknown, offset: number): unknown {
  const catalogue = catalogueResponseSchema.parse(body);
  return {
    ...catalogue,
    tours: catalogue.tours.map((tour) => ({
      ...tour,
      version: tour.version + offset,
      packs: raiseSummaries(tour.packs, offset),
    })),
    destinations: catalogue.destinations.map((destination) => ({
      ...destination,
      guides: raiseSummaries(destination.guides, offset),
    })),
  };
}

function raiseManifest(body: unknown, offset: number): unknown {
  const manifest = packManifestSchema.parse(body);
  return { ...manifest, version: manifest.version + offset };
}

/** Returns a `fetch` whose catalogue and manifests report every pack `offset` versions higher. */
export function raisePackVersions(fetch: FetchFunction, offset: number): FetchFunction {
  return async (url, init) => {
    const { origin, pathname } = new URL(url);
    const isCatalogue = pathname === '/catalogue';
    if (offset === 0 || !(isCatalogue || /^\/(packs|guides)\//.test(pathname)))
      return fetch(url, init);
    // The server knows of no change, so only a request without `since` returns the tours.
    const response = await fetch(isCatalogue ? origin + pathname : url, init);
    if (!response.ok) return response;
    const raiseVersions = isCatalogue ? raiseCatalogue : raiseManifest;
    return createJsonResponse(raiseVersions(await response.json(), offset));
  };
}
