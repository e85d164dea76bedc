import { sql } from 'drizzle-orm';

import type { Database, QueryExecutor } from './connection.ts';

const LOCK_KEYS = { migration: 7_100_001, publisher: 7_100_002, commit: 7_100_003 };

async function withSessionLock<Result>(
  database: Database,
  lockKey: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [lockKey]);
    return await work();
  } finally {
    // Destroying the connection releases the lock, as the death of the process would.
    client.release(true);
  }
}

/** Runs a whole publish or prune, after any other has finished. Not re-entrant. */
export function withPublisherLock<Result>(
  database: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  return withSessionLock(database, LOCK_KEYS.publisher, work);
}

export function withMigrationLock(database: Database, work: () => Promise<void>): Promise<void> {
  return withSessionLock(database, LOCK_KEYS.migration, work);
}

/** Serialises commits until `transaction` ends, so that cursors rise in commit order. */
export async function acquireCommitLock(transaction: QueryExecutor): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${LOCK_KEYS.commit})`);
}
