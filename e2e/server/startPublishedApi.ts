import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { fakeReceiptVerifier } from '../../dev/fakes/fakeReceiptVerifier.ts';
import { readDirectoryConfig, readServerConfig } from '../../server/src/config.ts';
import { startServer } from '../../server/src/http/startServer.ts';
import type { BuildScope } from '../../server/src/publishing/buildScope.ts';
import type { Content } from '../../server/src/publishing/content/content.ts';
import { loadSourceData } from '../../server/src/publishing/content/sourceData.ts';
import { publishScope } from '../../server/src/publishing/publishContent.ts';
import type { TestDatabase } from '../../server/src/testing/postgres.ts';

/** The server routes on any graph that it finds, so runs with and without roads share no directory. */
async function getMediaDirectory(sourceDataDirectory: string): Promise<string> {
  const { sourceData } = await loadSourceData(sourceDataDirectory);
  return path.resolve('var/e2e', sourceData.roadsPath ? 'media-with-roads' : 'media-without-roads');
}

/** Publishes the real content into `database`, and serves it on a free loopback port. */
export async function startPublishedApi(
  { database, databaseUrl }: TestDatabase,
  selectScope: (content: Content) => BuildScope | null,
) {
  const directories = readDirectoryConfig(process.env);
  const mediaDirectory = await getMediaDirectory(directories.sourceDataDirectory);
  await publishScope(database, { ...directories, mediaDirectory }, selectScope);
  const config = readServerConfig({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    // Every simulated phone of a run has the same address.
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
  });
  return startServer({ config, verifier: fakeReceiptVerifier });
}
