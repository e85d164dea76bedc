import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { withDatabase } from '../../server/src/database/connection.ts';
import { assertMigrated } from '../../server/src/database/migrations.ts';
import { getDatabaseUrl } from '../../server/src/testing/postgres.ts';
import { prepareDatabase } from './prepareDatabase.ts';

it(
  'creates and migrates a missing database, and accepts it on the next run',
  { timeout: 60_000 },
  async () => {
    const databaseName = `ambavi-test-${randomUUID()}`;
    const databaseUrl = getDatabaseUrl(databaseName);
    onTestFinished(async () => {
      await withDatabase(getDatabaseUrl('postgres'), ({ $client }) =>
        $client.query(`drop database if exists "${databaseName}" with (force)`),
      );
    });

    await prepareDatabase(databaseUrl);
    await prepareDatabase(databaseUrl);

    await expect(withDatabase(databaseUrl, assertMigrated)).resolves.toBeUndefined();
  },
);
