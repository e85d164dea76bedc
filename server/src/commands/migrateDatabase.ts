import { readDatabaseUrl } from '../config.ts';
import { withDatabase } from '../database/connection.ts';
import { applyMigrations } from '../database/migrations.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  await withDatabase(readDatabaseUrl(process.env), applyMigrations);
  console.log('The database schema is up to date.');
});
