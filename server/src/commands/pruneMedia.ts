import { parseArgs } from 'node:util';

import { readDatabaseUrl, readDirectoryConfig } from '../config.ts';
import { withDatabase } from '../database/connection.ts';
import { assertMigrated } from '../database/migrations.ts';
import { isDryRunRequested } from '../publishing/isDryRunRequested.ts';
import { pruneMedia } from '../publishing/pruneMedia.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { values: flags } = parseArgs({ options: { 'dry-run': { type: 'boolean' } } });
  const isDryRun = isDryRunRequested(flags);
  const { mediaDirectory } = readDirectoryConfig(process.env);
  const paths = await withDatabase(readDatabaseUrl(process.env), async (database) => {
    await assertMigrated(database);
    return pruneMedia(database, { mediaDirectory, isDryRun });
  });
  const summary = `${isDryRun ? 'Would remove' : 'Removed'} ${paths.length} files and tile regions.`;
  console.log([...paths, summary].join('\n'));
});
