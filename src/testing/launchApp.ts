import { afterEach, beforeEach, vi } from 'vitest';

import { createApp } from '@/createApp';

import { createHeadlessServices } from '../../dev/fakes/createHeadlessServices';

const SETTLE_MS = 100;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Runs the promises and timers of the next `durationMs`. */
export function advanceTime(durationMs = SETTLE_MS) {
  return vi.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app with no React tree, and lets it load the fake catalogue. */
export async function launchApp(services = createHeadlessServices()) {
  const app = await createApp(services);
  await advanceTime();
  return app;
}

export async function restartApp(app, options = {}) {
  await advanceTime();
  return launchApp(createHeadlessServices({ restartFrom: app.services, ...options }));
}
