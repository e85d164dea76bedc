import type { CatalogueRecords } from '@ambavi/contract';

const UNREACHABLE_INTERVAL_MS = 10_000;
const UNPUBLISHED_INTERVAL_MS = 15_000;
const DEFAULT_INTERVAL_MS = 5 * 60_000;

/** Records are published before their tiles and audio are rendered, and the packs follow. */
function hasUnpublishedPacks({ destinations, tours }: CatalogueRecords): boolean {
  const summaries = [
    ...destinations.map((destination) => destination.guides),
    ...tours.filter((tour) => !tour.isWithdrawn).map((tour) => tour.packs),
  ];
  return summaries.some(({ en, ru, ka }) => !en || !ru || !ka);
}

/** Returns the delay before the next sync. `records` is `undefined` before the first catalogue. */
export function getSyncIntervalMs(
  records: CatalogueRecords | undefined,
  isServerUnreachable: boolean,
): number {
  if (isServerUnreachable) return UNREACHABLE_INTERVAL_MS;
  return !records || hasUnpublishedPacks(records) ? UNPUBLISHED_INTERVAL_MS : DEFAULT_INTERVAL_MS;
}
