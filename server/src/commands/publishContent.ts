import { parseArgs } from 'node:util';

import { readDatabaseUrl, readDirectoryConfig } from '../config.ts';
import { withDatabase } from '../database/connection.ts';
import { assertMigrated } from '../database/migrations.ts';
import { formatPlan } from '../publishing/formatPlan.ts';
import { isDryRunRequested } from '../publishing/isDryRunRequested.ts';
import { withProgressBar } from '../publishing/progressBar.ts';
import { previewPublication, publishContent } from '../publishing/publishContent.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { values: flags } = parseArgs({
    options: { 'dry-run': { type: 'boolean' }, 'allow-withdrawal': { type: 'boolean' } },
  });
  const isDryRun = isDryRunRequested(flags);
  const options = {
    ...readDirectoryConfig(process.env),
    allowWithdrawal: flags['allow-withdrawal'],
  };
  const publish = isDryRun ? previewPublication : publishContent;

  const plan = await withDatabase(readDatabaseUrl(process.env), async (database) => {
    await assertMigrated(database);
    return withProgressBar((onProgress) => publish(database, { ...options, onProgress }));
  });
  console.log(formatPlan(plan));
  if (isDryRun) console.log('Dry run: nothing was published.');
  else if (plan.hasChanges) console.log('Published.');
});
