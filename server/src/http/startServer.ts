import type { AddressInfo } from 'node:net';

import { closeDatabase, connectDatabase } from '../database/connection.ts';
import { assertMigrated } from '../database/migrations.ts';
import { type AppOptions, buildApp } from './buildApp.ts';

export interface RunningServer {
  url: string;
  port: number;
  /** Finishes the running requests, then closes the listener and the database pool. */
  stop: () => Promise<void>;
}

// Requests share one query at a time, so a hung connection must not hold them for long.
const QUERY_TIMEOUT_MS = 5000;

export async function startServer(options: AppOptions): Promise<RunningServer> {
  const { databaseUrl, host, port } = options.config;
  const database = await connectDatabase(databaseUrl, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  try {
    await assertMigrated(database);
    const app = await buildApp(database, options);
    const url = await app.listen({ host, port });
    return {
      url,
      port: (app.server.address() as AddressInfo).port,
      async stop() {
        await app.close();
        await closeDatabase(database);
      },
    };
  } catch (error) {
    await closeDatabase(database);
    throw error;
  }
}
