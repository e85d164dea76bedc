import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Writable } from 'node:stream';

import {
  type CatalogueResponse,
  catalogueResponseSchema,
  errorResponseSchema,
  getMediaFileName,
  verifyResponseSchema,
} from '@ambavi/contract';
import { onTestFinished } from 'vitest';

import { readServerConfig, type ServerConfig } from '../config.ts';
import { type RunningServer, startServer } from '../http/startServer.ts';
import { getMediaLayout } from '../mediaLayout.ts';
import { createStoreVerifier } from '../receipts/storeVerifier.ts';
import { getMediaUrl } from './drafts.ts';
import { BUNDLE_ID, createGoogleSigner } from './storeSigners.ts';
import { createTemporaryDirectory } from './temporaryDirectory.ts';

export interface TestServer extends RunningServer {
  mediaDirectory: string;
  logLines: string[];
  get: (url: string, headers?: Record<string, string>) => Promise<Response>;
  getCatalogue: (since?: string | null) => Promise<CatalogueResponse>;
  postReceipt: (receipt: unknown) => Promise<Response>;
  buyTour: (tourId: string) => Promise<string>;
}

export const TOKEN_SECRET = 'a secret of 32 or more characters';
export const googleSigner = createGoogleSigner();

/** Writes a content-addressed file as the publisher would, and returns its URL. */
export async function writeMediaFile(
  mediaDirectory: string,
  content: string | Buffer,
  extension: string,
): Promise<string> {
  const url = getMediaUrl(content, extension);
  const { filesDirectory } = getMediaLayout(mediaDirectory);
  await mkdir(filesDirectory, { recursive: true });
  await writeFile(path.join(filesDirectory, getMediaFileName(url)), content);
  return url;
}

/** Returns the status and the error code, and throws if the body has another shape. */
export async function readRefusal(response: Response): Promise<[number, string]> {
  return [response.status, errorResponseSchema.parse(await response.json()).error.code];
}

/** Starts a server that accepts `googleSigner`'s receipts, and stops it when the test ends. */
export async function startTestServer(
  databaseUrl: string,
  overrides: Partial<ServerConfig> = {},
): Promise<TestServer> {
  const mediaDirectory = overrides.mediaDirectory ?? (await createTemporaryDirectory());
  const logLines: string[] = [];
  const server = await startServer({
    config: {
      ...readServerConfig({ DATABASE_URL: databaseUrl, PORT: '0', TOKEN_SECRET }),
      mediaDirectory,
      ...overrides,
    },
    verifier: createStoreVerifier({
      bundleId: BUNDLE_ID,
      googlePlayPublicKey: googleSigner.publicKey,
    }),
    logStream: new Writable({
      write(line: Buffer, _encoding, done): void {
        logLines.push(line.toString());
        done();
      },
    }),
  });
  let stopped: Promise<void> | undefined;
  const testServer: TestServer = {
    ...server,
    mediaDirectory,
    logLines,
    stop: () => (stopped ??= server.stop()),
    get: (url, headers) => fetch(server.url + url, { headers }),
    async getCatalogue(since) {
      const response = await testServer.get(since ? `/catalogue?since=${since}` : '/catalogue');
      return catalogueResponseSchema.parse(await response.json());
    },
    postReceipt: (receipt) =>
      fetch(`${server.url}/entitlements/verify`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(receipt),
      }),
    async buyTour(tourId) {
      const receipt = googleSigner.signReceipt({ productId: `product.${tourId}` });
      const response = await testServer.postReceipt(receipt);
      return verifyResponseSchema.parse(await response.json()).accessToken;
    },
  };
  onTestFinished(testServer.stop);
  return testServer;
}
