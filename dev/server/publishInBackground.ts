import { runCommand } from '../../server/src/commands/runCommand.ts';
import { readDatabaseUrl, readDirectoryConfig } from '../../server/src/config.ts';
import { withDatabase } from '../../server/src/database/connection.ts';
import { withProgressBar } from '../../server/src/publishing/progressBar.ts';
import { publishInStages, type StageResult } from '../../server/src/publishing/publishInStages.ts';

const PRIORITY_TOUR_ID = 'old-tbilisi';

function printStage({ stageNumber, stageCount, label, isComplete }: StageResult): void {
  console.log(
    isComplete
      ? 'All content is published.'
      : `Published ${stageNumber} of ${stageCount}: ${label}. The rest follows in the background.`,
  );
}

await runCommand(() =>
  withDatabase(readDatabaseUrl(process.env), (database) =>
    withProgressBar((onProgress) =>
      publishInStages(database, {
        ...readDirectoryConfig(process.env),
        priorityTourId: PRIORITY_TOUR_ID,
        allowWithdrawal: true,
        onProgress,
        onStageCommitted: printStage,
      }),
    ),
  ),
);
