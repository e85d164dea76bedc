import { MAX_SOURCE_FILE_BYTES } from '../content/sourceData.ts';
import { inspectImage } from '../media/images.ts';

const USER_AGENT = 'AmbaviContentFetch/1.0 (downloads credited photos for the Ambavi travel guide)';
const REQUEST_TIMEOUT_MS = 120_000;
const MAX_ATTEMPT_COUNT = 4;
const DEFAULT_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 300_000;
const TOO_MANY_REQUESTS_STATUS = 429;

export type Sleep = (durationMs: number) => Promise<unknown>;

/** The host keeps refusing, so requests for other photos must stop too. */
export class RateLimitError extends Error {}

/** `Retry-After` holds either seconds or an HTTP date. */
function getRetryDelayMs(response: Response): number {
  const value = response.headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_DELAY_MS : Math.max(0, delayMs);
}

async function requestWithRetry(url: string, sleep: Sleep): Promise<Response> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    const response = await fetch(url, {
      headers: { 'user-agent': USER_AGENT },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response;
    await response.body?.cancel();
    if (response.status !== TOO_MANY_REQUESTS_STATUS) throw new Error(`HTTP ${response.status}`);
    const delayMs = getRetryDelayMs(response);
    if (attemptNumber === MAX_ATTEMPT_COUNT || delayMs > MAX_RETRY_DELAY_MS) {
      throw new RateLimitError(`HTTP 429; run again in ${Math.ceil(delayMs / 1000)} s or more`);
    }
    await sleep(delayMs);
  }
}

/** Returns the bytes at `url`. Throws unless they are an image that can be published. */
export async function downloadPhoto(url: string, sleep: Sleep): Promise<Buffer> {
  const response = await requestWithRetry(url, sleep);
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of response.body ?? []) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_SOURCE_FILE_BYTES) {
      throw new Error(`the response exceeds the limit of ${MAX_SOURCE_FILE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  await inspectImage(bytes);
  return bytes;
}
