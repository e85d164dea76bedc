import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { AccessTokens } from '../../receipts/accessTokens.ts';
import type { ReceiptVerifier } from '../../receipts/receiptVerifier.ts';
import type { Router } from '../../routing/router.ts';
import type { SnapshotReader } from '../snapshotReader.ts';

export interface RouteContext {
  mediaDirectory: string;
  readSnapshot: SnapshotReader;
  verifier: ReceiptVerifier;
  accessTokens: AccessTokens;
  router: Router;
}

export type RoutePlugin = FastifyPluginAsyncZod<RouteContext>;
