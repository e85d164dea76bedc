import { SingleBar } from 'cli-progress';

import type { ProgressListener } from './progress.ts';

const LOG_INTERVAL_MS = 5000;

/** Draws on standard error: a bar on a terminal, and a line every few seconds in a log. */
export async function withProgressBar<Result>(
  work: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: '{label} [{bar}] {value}/{total}',
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
  });
  try {
    return await work(({ label, completedCount, totalCount }) => {
      if (completedCount === 0) bar.start(totalCount, 0, { label });
      else bar.update(completedCount);
      if (completedCount === totalCount) bar.stop();
    });
  } finally {
    bar.stop();
  }
}
