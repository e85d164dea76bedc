import type { FetchFunction } from '@/services';

import { ApiError } from './apiError';
import { rejectOnAbort, throwIfAborted } from './mediaAbort';

export interface RangeRequest {
  /** Absolute. It can hold an access token, so messages never include it. */
  url: string;
  startByte: number;
  /** Exclusive. */
  endByte: number;
  fileSizeBytes: number;
}

export interface RangeResponse {
  /** The range that the body holds: the whole file when the server ignored `Range`. */
  startByte: number;
  endByte: number;
  /** Resolves to the next part of the body, or to `null` at its end. */
  read(): Promise<Uint8Array | null>;
}

/** A failed request or read rejects with an `ApiError`. */
export interface MediaClient {
  /** The response is valid until `consume` settles. */
  requestRange(
    request: RangeRequest,
    consume: (response: RangeResponse) => Promise<void>,
  ): Promise<void>;
}

function resolveBodyRange(response: Response, request: RangeRequest): [number, number] {
  const { status, headers } = response;
  if (status !== 200 && status !== 206) {
    throw new ApiError({ kind: 'http', status }, `media request answered with status ${status}`);
  }
  const [startByte, endByte] =
    status === 206 ? [request.startByte, request.endByte] : [0, request.fileSizeBytes];
  // A captive portal answers with its own page, which must not replace the bytes received so far.
  const isHtmlResponse = headers.get('Content-Type')?.startsWith('text/html');
  const contentLength = headers.has('Content-Encoding') ? null : headers.get('Content-Length');
  if (isHtmlResponse || (contentLength !== null && Number(contentLength) !== endByte - startByte)) {
    throw new ApiError(
      { kind: 'invalidResponse' },
      `media response with Content-Length ${contentLength} is not bytes ${startByte}-${endByte - 1}`,
    );
  }
  return [startByte, endByte];
}

/** Watches `signal` itself, because not every `fetch` rejects a pending read on abort. */
function waitForNetwork<Value>(operation: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return rejectOnAbort(operation, signal).catch(() => {
    const kind = signal.aborted ? 'timeout' : 'network';
    throw new ApiError({ kind }, `media request failed with ${kind}`);
  });
}

/**
 * `fetch` must stream response bodies. The requests share one idle timer, which aborts them when
 * none has received a byte for `idleTimeoutMs`: on a slow link, one request can wait much longer
 * than that behind the others. `signal` aborts every request.
 */
export function createMediaClient(
  fetch: FetchFunction,
  idleTimeoutMs: number,
  signal: AbortSignal,
): MediaClient {
  const openRequests = new Set<AbortController>();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function abortOpenRequests(): void {
    for (const abortController of openRequests) abortController.abort();
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    if (openRequests.size > 0) idleTimer = setTimeout(abortOpenRequests, idleTimeoutMs);
  }

  signal.addEventListener('abort', abortOpenRequests);

  return {
    async requestRange(request, consume) {
      throwIfAborted(signal);
      const abortController = new AbortController();
      const requestSignal = abortController.signal;
      openRequests.add(abortController);
      restartIdleTimer();
      try {
        const headers = { Range: `bytes=${request.startByte}-${request.endByte - 1}` };
        const response = await waitForNetwork(
          fetch(request.url, { headers, signal: requestSignal }),
          requestSignal,
        );
        const [startByte, endByte] = resolveBodyRange(response, request);
        const reader = response.body?.getReader();
        if (!reader) throw new ApiError({ kind: 'invalidResponse' }, 'media response has no body');
        await consume({
          startByte,
          endByte,
          async read() {
            restartIdleTimer();
            const { value } = await waitForNetwork(reader.read(), requestSignal);
            return value ?? null;
          },
        });
      } catch (error) {
        abortController.abort();
        throw error;
      } finally {
        openRequests.delete(abortController);
        restartIdleTimer();
      }
    },
  };
}
