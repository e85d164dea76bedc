import type { z } from 'zod';

import {
  type CatalogueResponse,
  type Coordinate,
  type Language,
  type PackManifest,
  packManifestSchema,
  type PackType,
  type RouteResponse,
  routeResponseSchema,
  type StoreReceipt,
  type VerifyResponse,
  verifyResponseSchema,
} from '@ambavi/contract';

import type { Services } from '@/services';

import { ApiError } from './apiError';
import { lenientCatalogueSchema } from './lenientCatalogueSchema';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Every request rejects with an `ApiError`. */
export interface ApiClient {
  getCatalogue(since: string | null): Promise<CatalogueResponse>;
  getManifest(packType: PackType, ownerId: string, lang: Language): Promise<PackManifest>;
  getRoute(from: Coordinate, to: Coordinate): Promise<RouteResponse>;
  verifyReceipt(receipt: StoreReceipt): Promise<VerifyResponse>;
  /** Makes a URL from a reply absolute. Paid audio needs `accessToken`. */
  resolveUrl(relativeUrl: string, accessToken?: string): string;
}

function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

export function createApiClient({ apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>): ApiClient {
  async function requestJson<Body>(
    url: string,
    schema: z.ZodType<Body>,
    init?: RequestInit,
  ): Promise<Body> {
    // The query can hold the user's position, so messages name the path only.
    const [path] = url.split('?');
    const abortController = new AbortController();
    const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    let response: Response | undefined;
    try {
      response = await fetch(apiUrl + url, { ...init, signal: abortController.signal });
      if (response.ok) return schema.parse(await response.json());
    } catch (error) {
      const failedStep = response ? 'invalidResponse' : 'network';
      const kind = abortController.signal.aborted ? 'timeout' : failedStep;
      throw new ApiError({ kind }, `${path} failed with ${kind}: ${String(error)}`);
    } finally {
      clearTimeout(timeout);
    }
    const { status } = response;
    throw new ApiError({ kind: 'http', status }, `${path} answered with status ${status}`);
  }

  return {
    getCatalogue: (since) =>
      requestJson(
        since ? `/catalogue?since=${encodeURIComponent(since)}` : '/catalogue',
        lenientCatalogueSchema,
      ),
    getManifest: (packType, ownerId, lang) =>
      requestJson(
        `/${packType === 'tour' ? 'packs' : 'guides'}/${ownerId}?lang=${lang}`,
        packManifestSchema,
      ),
    getRoute: (from, to) =>
      requestJson(
        `/route?from=${formatCoordinate(from)}&to=${formatCoordinate(to)}`,
        routeResponseSchema,
      ),
    verifyReceipt: (receipt) =>
      requestJson('/entitlements/verify', verifyResponseSchema, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(receipt),
      }),
    resolveUrl: (relativeUrl, accessToken) =>
      apiUrl + relativeUrl + (accessToken ? `?token=${encodeURIComponent(accessToken)}` : ''),
  };
}
