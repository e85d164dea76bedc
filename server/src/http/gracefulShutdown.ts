import { setTimeout } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { HttpError } from './errors.ts';

const DRAIN_TIMEOUT_MS = 25_000;
const DRAIN_POLL_INTERVAL_MS = 20;

/**
 * Makes `app.close()` wait until running replies are flushed. Node alone treats a connection as
 * idle once `end()` is called, and would cut a large reply to a slow client.
 */
export function registerGracefulShutdown(app: FastifyInstance): void {
  let activeRequestCount = 0;
  let isClosing = false;

  function finishRequest(): void {
    activeRequestCount -= 1;
  }

  app.addHook('onRequest', (_request, reply, done) => {
    if (isClosing) return done(new HttpError(503, 'shutting_down', 'The server is shutting down'));
    activeRequestCount += 1;
    reply.raw.on('close', finishRequest);
    done();
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    const deadlineMs = Date.now() + DRAIN_TIMEOUT_MS;
    while (activeRequestCount > 0 && Date.now() < deadlineMs) {
      await setTimeout(DRAIN_POLL_INTERVAL_MS);
    }
  });
}
