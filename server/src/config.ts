import path from 'node:path';

import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export interface DirectoryConfig {
  mediaDirectory: string;
  contentDirectory: string;
  sourceDataDirectory: string;
}

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  mediaDirectory: string;
  tokenSecret: string;
  rateLimitPerMinute: number;
  /** Addresses, CIDR ranges or `proxy-addr` presets whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  logLevel: 'silent' | 'error' | 'warn' | 'info';
}

export interface StoreConfig {
  bundleId: string;
  googlePlayPublicKey?: string;
  appleRootCertificatePath?: string;
}

const MIN_TOKEN_SECRET_LENGTH = 32;

function createDirectorySchema(defaultPath: string): z.ZodType<string> {
  return z
    .string()
    .default(defaultPath)
    .transform((directory) => path.resolve(directory));
}

const directoryVariables = z.object({
  MEDIA_DIRECTORY: createDirectorySchema('var/media'),
  CONTENT_DIRECTORY: createDirectorySchema('content'),
  SOURCE_DATA_DIRECTORY: createDirectorySchema('data'),
});

const DATABASE_URL_RULE = 'must be set to a URL such as postgres://user:password@host:5432/ambavi';
const databaseVariables = z.object({
  DATABASE_URL: z.string(DATABASE_URL_RULE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_RULE),
});

const TOKEN_SECRET_RULE = `must be set to ${MIN_TOKEN_SECRET_LENGTH} or more random characters`;
const serverVariables = databaseVariables.extend({
  MEDIA_DIRECTORY: directoryVariables.shape.MEDIA_DIRECTORY,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TOKEN_SECRET: z.string(TOKEN_SECRET_RULE).min(MIN_TOKEN_SECRET_LENGTH, TOKEN_SECRET_RULE),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  TRUSTED_PROXIES: z.string().default('loopback,uniquelocal'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

const storeVariables = z
  .object({
    APP_BUNDLE_ID: z.string().default('ge.ambavi.app'),
    GOOGLE_PLAY_PUBLIC_KEY: z.string().optional(),
    APPLE_ROOT_CERTIFICATE_PATH: z.string().optional(),
  })
  .refine(
    (variables) => variables.GOOGLE_PLAY_PUBLIC_KEY ?? variables.APPLE_ROOT_CERTIFICATE_PATH,
    'no store is configured; set GOOGLE_PLAY_PUBLIC_KEY, APPLE_ROOT_CERTIFICATE_PATH or both',
  );

/** An empty variable counts as unset. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => [...issue.path, issue.message].join(': '));
  throw new Error(['Invalid environment:', ...problems].join('\n  '));
}

export function readDirectoryConfig(environment: Environment): DirectoryConfig {
  const variables = parseEnvironment(directoryVariables, environment);
  return {
    mediaDirectory: variables.MEDIA_DIRECTORY,
    contentDirectory: variables.CONTENT_DIRECTORY,
    sourceDataDirectory: variables.SOURCE_DATA_DIRECTORY,
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseVariables, environment).DATABASE_URL;
}

export function readServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(serverVariables, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    tokenSecret: variables.TOKEN_SECRET,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES.split(',').map((proxy) => proxy.trim()),
    logLevel: variables.LOG_LEVEL,
  };
}

export function readStoreConfig(environment: Environment): StoreConfig {
  const variables = parseEnvironment(storeVariables, environment);
  return {
    bundleId: variables.APP_BUNDLE_ID,
    googlePlayPublicKey: variables.GOOGLE_PLAY_PUBLIC_KEY,
    appleRootCertificatePath: variables.APPLE_ROOT_CERTIFICATE_PATH,
  };
}
