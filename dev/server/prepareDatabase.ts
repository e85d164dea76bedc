import { withDatabase } from '../../server/src/database/connection.ts';
import { applyMigrations } from '../../server/src/database/migrations.ts';

const UNKNOWN_DATABASE_CODE = '3D000';

async function createDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = 'postgres';
  await withDatabase(maintenanceUrl.href, async ({ $client }) => {
    const client = await $client.connect();
    try {
      await client.query(`create database ${client.escapeIdentifier(databaseName)}`);
    } catch (cause) {
      throw new Error(
        `Cannot create database "${databaseName}": ${(cause as Error).message}. Create it yourself, or set DATABASE_URL to an existing database.`,
        { cause },
      );
    } finally {
      client.release();
    }
  });
}

/** Creates the database if its server lacks it, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await withDatabase(databaseUrl, applyMigrations);
  } catch (error) {
    const { cause } = error as { cause?: { code?: string } };
    if (cause?.code !== UNKNOWN_DATABASE_CODE) throw error;
    await createDatabase(databaseUrl);
    await withDatabase(databaseUrl, applyMigrations);
  }
}
