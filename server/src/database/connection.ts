import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** A database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 3000;

/** A lost connection fails its pending query, and the pool replaces it on the next one. */
function ignoreConnectionError(): void {}

/** Opens a connection pool, and fails within seconds if PostgreSQL does not answer. */
export async function connectDatabase(
  databaseUrl: string,
  { queryTimeoutMs }: { queryTimeoutMs?: number } = {},
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  // Without listeners, the `error` events of idle and checked-out clients end the process.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  try {
    await pool.query('select 1');
  } catch (cause) {
    await pool.end();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL: ${message || code}. Start PostgreSQL, or set DATABASE_URL ` +
        'to a running server, such as postgres://user:password@localhost:5432/ambavi.',
      { cause },
    );
  }
  return drizzle(pool);
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/** Runs `work` on a pool that is closed afterwards. */
export async function withDatabase<Result>(
  databaseUrl: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await connectDatabase(databaseUrl);
  try {
    return await work(database);
  } finally {
    await closeDatabase(database);
  }
}
