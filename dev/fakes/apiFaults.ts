import type { FetchFunction } from '@/services';

import type { FakeNetwork } from './fakeNetwork';
import { createFixedRoute } from './fakeRouter';
import { raisePackVersions } from './packVersionOffset';
import { createErrorResponse, createJsonResponse } from './responses';

export const SERVER_MODES = ['normal', 'slow', 'error', 'hang'] as const;
export const ROUTER_MODES = ['normal', 'fixed', 'timeout', 'error'] as const;

export interface ApiRequest {
  url: string;
  path: string;
  range: string | null;
}

/** Simulated failures, applied over the fake server or the real one. */
export interface ApiFaults {
  /** `slow` delays every request by `delayMs`, `error` answers 500, and `hang` never answers. */
  serverMode: (typeof SERVER_MODES)[number];
  routerMode: (typeof ROUTER_MODES)[number];
  delayMs: number;
  /** Added to every pack version, which makes installed packs outdated. */
  packVersionOffset: number;
  /** Answers a request in place of the server, unless it returns `undefined`. */
  interceptRequest:
    ((request: ApiRequest) => Response | undefined | Promise<Response | undefined>) | null;
  /** Every request, including those made while the network is off. */
  requests: ApiRequest[];
  /** Rejects when the network is off or goes off, and when the request is aborted. */
  fetch: FetchFunction;
}

const DEFAULT_DELAY_MS = 3000;

export function createApiFaults(upstreamFetch: FetchFunction, network: FakeNetwork): ApiFaults {
  async function answerRequest(request: ApiRequest, init?: RequestInit): Promise<Response> {
    const { serverMode } = faults;
    const routerMode = request.path === '/route' ? faults.routerMode : 'normal';
    if (serverMode === 'hang' || routerMode === 'timeout') return new Promise(() => {});
    if (serverMode === 'slow') await new Promise((resolve) => setTimeout(resolve, faults.delayMs));
    if (serverMode === 'error' || routerMode === 'error') {
      return createErrorResponse(500, `simulated failure of ${request.path}`);
    }
    if (routerMode === 'fixed')
      return createJsonResponse(createFixedRoute(new URL(request.url).searchParams));
    const interceptedResponse = await faults.interceptRequest?.(request);
    return (
      interceptedResponse ??
      raisePackVersions(upstreamFetch, faults.packVersionOffset)(request.url, init)
    );
  }

  const faults: ApiFaults = {
    serverMode: 'normal',
    routerMode: 'normal',
    delayMs: DEFAULT_DELAY_MS,
    packVersionOffset: 0,
    interceptRequest: null,
    requests: [],
    fetch(url, init) {
      const request = {
        url,
        path: new URL(url).pathname,
        range: new Headers(init?.headers).get('Range'),
      };
      faults.requests.push(request);
      let unsubscribe = (): void => {};
      return new Promise<Response>((resolve, reject) => {
        const rejectAsOffline = (): void => reject(new TypeError('Network request failed'));
        const rejectAsAborted = (): void =>
          reject(Object.assign(new Error('The request was aborted'), { name: 'AbortError' }));
        if (init?.signal?.aborted) return rejectAsAborted();
        if (!network.isConnected()) return rejectAsOffline();
        init?.signal?.addEventListener('abort', rejectAsAborted);
        unsubscribe = network.subscribe((type) => type === 'none' && rejectAsOffline());
        answerRequest(request, init).then(resolve, reject);
      }).finally(() => unsubscribe());
    },
  };
  return faults;
}
