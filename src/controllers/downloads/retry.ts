import { REQUEST_TIMEOUT_MS } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import { rejectOnAbort } from '@/api/mediaAbort';

export interface DownloadTiming {
  retryDelaysMs: number[];
  idleTimeoutMs: number;
}

export const DEFAULT_TIMING: DownloadTiming = {
  retryDelaysMs: [2_000, 8_000, 30_000],
  idleTimeoutMs: REQUEST_TIMEOUT_MS,
};

export function hasHttpStatus(error: unknown, ...statuses: number[]): boolean {
  return (
    error instanceof ApiError &&
    error.failure.kind === 'http' &&
    statuses.includes(error.failure.status)
  );
}

export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const delay = new Promise((resolve) => (timer = setTimeout(resolve, delayMs)));
  await rejectOnAbort(delay, signal).finally(() => clearTimeout(timer));
}

/** Repeats `attempt` after each of `retryDelaysMs` while it rejects with an `ApiError`. */
export async function runWithRetries<Value>(
  attempt: () => Promise<Value>,
  retryDelaysMs: number[],
  signal: AbortSignal,
): Promise<Value> {
  for (const delayMs of retryDelaysMs) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
    await waitForDelay(delayMs, signal);
  }
  return attempt();
}
