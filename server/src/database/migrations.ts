import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import type { Database } from './connection.ts';
import { withMigrationLock } from './locks.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNDEFINED_TABLE_CODE = '42P01';

export function applyMigrations(database: Database): Promise<void> {
  return withMigrationLock(database, () =>
    migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}

async function countAppliedMigrations(database: Database): Promise<number> {
  try {
    const { rows } = await database.$client.query('select id from drizzle.__drizzle_migrations');
    return rows.length;
  } catch (error) {
    if ((error as { code?: string }).code === UNDEFINED_TABLE_CODE) return 0;
    throw error;
  }
}

/** A newer schema passes, so that old instances keep starting during an upgrade. */
export async function assertMigrated(database: Database): Promise<void> {
  const expectedCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  if ((await countAppliedMigrations(database)) < expectedCount) {
    throw new Error('The database at DATABASE_URL has pending migrations. Run npm run db:migrate.');
  }
}
