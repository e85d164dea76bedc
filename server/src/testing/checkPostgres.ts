import { closeDatabase, connectDatabase } from '../database/connection.ts';
import { getDatabaseUrl } from './postgres.ts';

/** Vitest's global setup: stops the run before any test if PostgreSQL is unreachable. */
export async function setup(): Promise<void> {
  await closeDatabase(await connectDatabase(getDatabaseUrl('postgres')));
}
