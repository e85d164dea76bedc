import {
  type CatalogueRecords,
  type CatalogueResponse,
  type Language,
  languageSchema,
  type PackManifest,
  type PackType,
  type RouteResponse,
  storeReceiptSchema,
} from '@ambavi/contract';

import type { FetchFunction } from '@/services';

import { createPublication, type FakePublication, getPackKey } from './catalogue/fakePacks';
import { mediaByUrl } from './catalogue/fixedMedia';
import { FIXED_RECORDS } from './catalogue/fixedRecords';
import { readFakeReceipt } from './fakeReceipt';
import { createFixedRoute } from './fakeRouter';
import { createErrorResponse, createJsonResponse, createRangeResponse } from './responses';

export const FAKE_API_URL = 'https://api.ambavi.test';

/** The whole HTTP API in memory, over a small fixed catalogue. */
export interface FakeServer {
  fetch: FetchFunction;
  /** Answers every `/route` request when set. */
  route: RouteResponse | null;
  getRecords(): CatalogueRecords;
  getManifest(packType: PackType, ownerId: string, lang: Language): PackManifest | undefined;
  /** Replaces the given record lists. The packs that this changes get a higher version. */
  publish(records: Partial<CatalogueRecords>): void;
  expireAccessTokens(): void;
}

const NO_RECORDS = { destinations: [], tours: [], sights: [], places: [], tips: [] };
const FIRST_PUBLICATION_MS = Date.UTC(2026, 0, 1);
const FIRST_PUBLICATION = createPublication(FIXED_RECORDS);

export function createFakeServer(): FakeServer {
  const productIdsByToken = new Map<string, string>();
  let issuedTokenCount = 0;
  let publication: FakePublication = FIRST_PUBLICATION;
  let publishedAtMs = FIRST_PUBLICATION_MS;

  function getCatalogue(since: string | null): CatalogueResponse {
    const cursor = new Date(publishedAtMs).toISOString();
    const isFullSnapshot = since !== cursor;
    const records = isFullSnapshot ? publication.records : NO_RECORDS;
    return { ...records, deletedIds: NO_RECORDS, cursor, isFullSnapshot };
  }

  function answerManifest(packType: PackType, ownerId: string, query: URLSearchParams): Response {
    const manifest = server.getManifest(packType, ownerId, languageSchema.parse(query.get('lang')));
    if (manifest) return createJsonResponse(manifest);
    return createErrorResponse(404, `no ${packType} pack for "${ownerId}"`);
  }

  function findUnlockingProductIds(mediaUrl: string): string[] {
    const { sights, tours } = publication.records;
    const sight = sights.find(({ audio }) =>
      Object.values(audio).some((track) => track?.url === mediaUrl),
    );
    return tours
      .filter((tour) => sight && tour.stopIds.includes(sight.id))
      .map((tour) => tour.productId);
  }

  function answerMedia({ pathname, searchParams }: URL, headers: Headers): Response {
    const bytes = mediaByUrl.get(pathname);
    if (!bytes) return createErrorResponse(404, `no media file "${pathname}"`);
    const unlockingProductIds = findUnlockingProductIds(pathname);
    if (unlockingProductIds.length > 0) {
      const productId = productIdsByToken.get(searchParams.get('token') ?? '');
      if (!productId) return createErrorResponse(401, 'token is missing or expired');
      if (!unlockingProductIds.includes(productId)) {
        return createErrorResponse(403, `token of "${productId}" does not open "${pathname}"`);
      }
    }
    return createRangeResponse(bytes, headers.get('Range'));
  }

  function answerVerify(body: string): Response {
    const productId = readFakeReceipt(storeReceiptSchema.parse(JSON.parse(body)));
    if (!productId) return createErrorResponse(401, 'receipt is not from the fake store');
    issuedTokenCount += 1;
    const accessToken = `fake-token-${issuedTokenCount}`;
    productIdsByToken.set(accessToken, productId);
    return createJsonResponse({ productId, accessToken });
  }

  const server: FakeServer = {
    route: null,
    async fetch(urlText, init) {
      const url = new URL(urlText);
      const [, resource, id = ''] = url.pathname.split('/');
      switch (resource) {
        case 'catalogue':
          return createJsonResponse(getCatalogue(url.searchParams.get('since')));
        case 'packs':
          return answerManifest('tour', id, url.searchParams);
        case 'guides':
          return answerManifest('guide', id, url.searchParams);
        case 'media':
          return answerMedia(url, new Headers(init?.headers));
        case 'entitlements':
          return answerVerify(String(init?.body));
        case 'route':
          return createJsonResponse(server.route ?? createFixedRoute(url.searchParams));
        default:
          return createErrorResponse(404, `no endpoint "${url.pathname}"`);
      }
    },
    getRecords: () => publication.records,
    getManifest: (packType, ownerId, lang) =>
      publication.manifests.get(getPackKey({ packType, ownerId, lang })),
    publish(records) {
      publication = createPublication({ ...publication.records, ...records }, publication);
      publishedAtMs += 1000;
    },
    expireAccessTokens: () => productIdsByToken.clear(),
  };
  return server;
}
