import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { catalogueResponseSchema } from '@ambavi/contract';

const POLL_INTERVAL_MS = 300;

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}

async function waitForResponse(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Requests the preview's bundle, so that Metro has built it when the browser asks. */
export async function waitForPreview(previewUrl: string): Promise<void> {
  const page = await (await waitForResponse(previewUrl)).text();
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(page) ?? [];
  await (await waitForResponse(new URL(bundlePath, previewUrl).href)).arrayBuffer();
}

/** Resolves at the first publication, which a database from an earlier run already has. */
export async function waitForCatalogue(apiUrl: string): Promise<void> {
  for (;;) {
    const response = await waitForResponse(`${apiUrl}/catalogue`);
    if (catalogueResponseSchema.safeParse(await response.json()).data?.cursor) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
}
