import { existsSync, statSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import type { MediaLayout } from '../../mediaLayout.ts';
import type { BuildContext } from '../buildContext.ts';
import { listFiles } from '../content/listFiles.ts';
import { mapWithProgress } from '../mapWithProgress.ts';
import { computeMd5, saveFile } from './mediaFiles.ts';

export interface BuildTask<Result> {
  /** Everything that the result depends on, as JSON. */
  inputs: unknown;
  build: () => Promise<Result>;
  /** A cached result is valid only while all of these paths exist. */
  listOutputPaths: (result: Result) => string[];
}

interface CacheEntry<Result> {
  result: Result;
  /** Relative to the cache directory, so that the media directory can move. */
  outputPaths: string[];
}

/** Identifies a version of a large file without reading it. */
export function getFileFingerprint(file: string): string {
  const { size, mtimeMs, ctimeMs } = statSync(file);
  return [path.basename(file), size, mtimeMs, ctimeMs].join(':');
}

function getEntryDirectory(layout: MediaLayout): string {
  return path.join(layout.cacheDirectory, 'results');
}

function getEntryPath(layout: MediaLayout, inputs: unknown): string {
  return path.join(getEntryDirectory(layout), `${computeMd5(JSON.stringify(inputs))}.json`);
}

async function readEntry<Result>(layout: MediaLayout, file: string): Promise<Result | null> {
  if (!existsSync(file)) return null;
  const { result, outputPaths } = JSON.parse(await readFile(file, 'utf8')) as CacheEntry<Result>;
  const isIntact = outputPaths.every((outputPath) =>
    existsSync(path.resolve(layout.cacheDirectory, outputPath)),
  );
  return isIntact ? result : null;
}

export function readCachedResult<Result>(
  layout: MediaLayout,
  task: BuildTask<Result>,
): Promise<Result | null> {
  return readEntry(layout, getEntryPath(layout, task.inputs));
}

export async function runTask<Result>(
  layout: MediaLayout,
  task: BuildTask<Result>,
): Promise<Result> {
  const result = await task.build();
  const outputPaths = task
    .listOutputPaths(result)
    .map((outputPath) => path.relative(layout.cacheDirectory, outputPath));
  const entry: CacheEntry<Result> = { result, outputPaths };
  await saveFile(getEntryPath(layout, task.inputs), JSON.stringify(entry));
  return result;
}

/** Returns the cached results by key, and builds the missing ones that `isRequired` selects. */
export async function resolveTasks<Result>(
  { layout, onProgress }: BuildContext,
  tasks: Map<string, BuildTask<Result>>,
  { label, isRequired }: { label: string; isRequired: (key: string) => boolean },
): Promise<Map<string, Result>> {
  const results = new Map<string, Result>();
  for (const [key, task] of tasks) {
    const result = await readCachedResult(layout, task);
    if (result !== null) results.set(key, result);
  }
  const pendingTasks = [...tasks].filter(([key]) => !results.has(key) && isRequired(key));
  await mapWithProgress(
    pendingTasks,
    async ([key, task]) => results.set(key, await runTask(layout, task)),
    { label, onProgress },
  );
  return results;
}

/** Removes the entries whose outputs are gone, and temporary files of interrupted writes. */
export async function removeInvalidEntries(layout: MediaLayout): Promise<void> {
  for (const file of await listFiles(getEntryDirectory(layout))) {
    if (!file.endsWith('.json') || (await readEntry(layout, file)) === null) await rm(file);
  }
}
