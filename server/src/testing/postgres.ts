import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import { sql } from 'drizzle-orm';

import {
  closeDatabase,
  connectDatabase,
  type Database,
  withDatabase,
} from '../database/connection.ts';
import { applyMigrations } from '../database/migrations.ts';

export interface TestDatabase {
  database: Database;
  databaseUrl: string;
  drop: () => Promise<void>;
}

/** Returns the URL of `databaseName` on the server that `DATABASE_URL` names, or on localhost. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost`);
  url.pathname = databaseName;
  return url.href;
}

/** Creates a migrated database with a name of its own. The caller drops it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `ambavi_test_${randomUUID().replaceAll('-', '')}`;
  const identifier = sql.identifier(databaseName);
  const maintenanceUrl = getDatabaseUrl('postgres');
  await withDatabase(maintenanceUrl, (server) =>
    server.execute(sql`create database ${identifier}`),
  );

  const databaseUrl = getDatabaseUrl(databaseName);
  const database = await connectDatabase(databaseUrl);
  await applyMigrations(database);
  async function drop(): Promise<void> {
    await closeDatabase(database);
    await withDatabase(maintenanceUrl, (server) =>
      server.execute(sql`drop database ${identifier} with (force)`),
    );
  }
  return { database, databaseUrl, drop };
}

export async function clearDatabase(database: Database): Promise<void> {
  await database.execute(
    sql`delete from records; delete from publications; delete from packs;
        delete from audio_files; delete from media_references`,
  );
}
