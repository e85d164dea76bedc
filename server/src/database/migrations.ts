import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';

import type { Database } from './connection.ts';
import { withMigrationLock } from './locks.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function applyMigrations(database: Database): Promise<void> {
  return withMigrationLock(database, () =>
    migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
