import type { Writable } from 'node:stream';

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { type FastifyInstance, LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import type { ServerConfig } from '../config.ts';
import type { Database } from '../database/connection.ts';
import { createAccessTokens } from '../receipts/accessTokens.ts';
import type { ReceiptVerifier } from '../receipts/receiptVerifier.ts';
import { createRouter } from '../routing/router.ts';
import { HttpError, sendError, sendParserError } from './errors.ts';
import { registerGracefulShutdown } from './gracefulShutdown.ts';
import { registerCatalogueRoutes } from './routes/catalogueRoutes.ts';
import { registerDirectionsRoutes } from './routes/directionsRoutes.ts';
import { registerEntitlementRoutes } from './routes/entitlementRoutes.ts';
import { registerMediaRoutes } from './routes/mediaRoutes.ts';
import { registerOperatorRoutes } from './routes/operatorRoutes.ts';
import type { RouteContext } from './routes/routeContext.ts';
import { createSnapshotReader } from './snapshotReader.ts';

export interface AppOptions {
  config: ServerConfig;
  verifier: ReceiptVerifier;
  /** Defaults to standard output. */
  logStream?: Writable;
}

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;
const PREFLIGHT_LIFETIME_S = 86_400;

/** Logs the route's pattern and never its URL, which can hold a position or a token. */
function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const { statusCode, elapsedTime } = reply;
    // The routes without a rate limit, files and health checks, would flood the log.
    const isRoutine = routeOptions.config.rateLimit === false && statusCode < 400;
    if (!isRoutine) {
      const durationMs = Math.round(elapsedTime);
      app.log.info({ method, route: routeOptions.url, statusCode, durationMs }, 'request');
    }
    done();
  });
}

async function registerPlugins(app: FastifyInstance, config: ServerConfig): Promise<void> {
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST'],
    exposedHeaders: ['accept-ranges', 'content-range', 'etag', 'retry-after'],
    maxAge: PREFLIGHT_LIFETIME_S,
    strictPreflight: false,
  });
  await app.register(rateLimit, { max: config.rateLimitPerMinute, timeWindow: '1 minute' });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Ambavi API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
}

export async function buildApp(
  database: Database,
  { config, verifier, logStream }: AppOptions,
): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: config.logLevel, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    frameworkErrors: sendError,
    clientErrorHandler: sendParserError,
    // `registerGracefulShutdown` refuses new requests and drains the running ones first.
    return503OnClosing: false,
    forceCloseConnections: true,
    // Also bounds that `preClose` hook, which has a deadline of its own.
    pluginTimeout: 0,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'No such endpoint; see /openapi.json');
  });
  await registerPlugins(app, config);
  registerGracefulShutdown(app);
  registerRequestLog(app);

  const context: RouteContext = {
    mediaDirectory: config.mediaDirectory,
    readSnapshot: createSnapshotReader(database, app.log),
    verifier,
    accessTokens: createAccessTokens(config.tokenSecret),
    router: createRouter(config.mediaDirectory),
  };
  await app.register(registerCatalogueRoutes, context);
  await app.register(registerMediaRoutes, context);
  await app.register(registerEntitlementRoutes, context);
  await app.register(registerDirectionsRoutes, context);
  await app.register(registerOperatorRoutes, context);
  return app;
}
