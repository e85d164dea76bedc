import { availableParallelism } from 'node:os';

import pMap from 'p-map';

import type { ProgressListener } from './progress.ts';

/** Maps `items` with one call per core in flight, and reports each completion. */
export async function mapWithProgress<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
  { label, onProgress }: { label: string; onProgress: ProgressListener },
): Promise<Result[]> {
  if (items.length === 0) return [];
  const totalCount = items.length;
  let completedCount = 0;
  onProgress({ label, completedCount, totalCount });
  return pMap(
    items,
    async (item) => {
      const result = await mapItem(item);
      completedCount += 1;
      onProgress({ label, completedCount, totalCount });
      return result;
    },
    { concurrency: availableParallelism() },
  );
}
