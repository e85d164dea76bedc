import { isDeepStrictEqual } from 'node:util';

import {
  type CatalogueRecords,
  catalogueRecordsSchema,
  type Destination,
  type PackType,
  type Tour,
} from '@ambavi/contract';

import { findWithdrawnTours, resolveAudioFiles } from './audioAccess.ts';
import { type DraftTour, formatPackKey, type PublicationDraft } from './draft.ts';
import { collectRecords, type PublishedState } from './publishedState.ts';
import type { AudioFileRow, PackRow } from './schema.ts';

/** What the database holds once a draft is committed. */
export interface ResolvedDraft {
  records: CatalogueRecords;
  packRows: PackRow[];
  audioFiles: AudioFileRow[];
}

/** Drops `undefined` properties, so that a value compares equal to its stored copy. */
function normalizeJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** Appends the `published` records that are in `requiredIds` and absent from `drafted`. */
function retainRecords<Entry extends { id: string }>(
  drafted: Entry[],
  published: Entry[],
  requiredIds: string[],
): Entry[] {
  const missingIds = new Set(requiredIds);
  for (const { id } of drafted) missingIds.delete(id);
  return [...drafted, ...published.filter(({ id }) => missingIds.has(id))];
}

function resolvePacks(
  publishedRows: PackRow[],
  draft: PublicationDraft,
  withdrawnTours: Tour[],
): PackRow[] {
  const publishedByKey = new Map(publishedRows.map((row) => [formatPackKey(row), row]));
  const draftedRows = draft.packs.map(({ packType, ownerId, lang, tileRegionId, files }) => {
    const published = publishedByKey.get(formatPackKey({ packType, ownerId, lang }));
    const isUnchanged =
      published?.tileRegionId === tileRegionId && isDeepStrictEqual(published.files, files);
    const version = (published?.version ?? 0) + (isUnchanged ? 0 : 1);
    return { packType, ownerId, lang, version, tileRegionId, files, isRemoved: false };
  });
  const draftedKeys = new Set(draft.packs.map(formatPackKey));
  const absentRows = publishedRows
    .filter((row) => !draftedKeys.has(formatPackKey(row)))
    .map((row) => {
      const isKept = row.packType === 'tour' && withdrawnTours.some(({ id }) => id === row.ownerId);
      return isKept ? row : { ...row, isRemoved: true };
    });
  return [...draftedRows, ...absentRows];
}

function summarizePacks(rows: PackRow[], packType: PackType, ownerId: string): Tour['packs'] {
  const summaries: Tour['packs'] = {};
  for (const row of rows) {
    if (row.isRemoved || row.packType !== packType || row.ownerId !== ownerId) continue;
    const sizeBytes = row.files.reduce((sum, file) => sum + file.sizeBytes, 0);
    summaries[row.lang] = { version: row.version, sizeBytes };
  }
  return summaries;
}

function completeTour(tour: DraftTour, packRows: PackRow[]): Tour {
  const packs = summarizePacks(packRows, 'tour', tour.id);
  return {
    ...tour,
    packs,
    packSizeBytes: packs.en?.sizeBytes ?? 0,
    version: Math.max(0, ...Object.values(packs).map((pack) => pack.version)),
    isWithdrawn: false,
  };
}

/** Returns the published record if only `updatedAt` differs. */
function preserveUpdatedAt(destination: Destination, published: Destination[]): Destination {
  const unchanged = published.find((candidate) =>
    isDeepStrictEqual(candidate, { ...destination, updatedAt: candidate.updatedAt }),
  );
  return unchanged ?? destination;
}

/** Assigns versions and summaries, and carries over what withdrawn tours need. */
export function resolveDraft(
  state: PublishedState,
  rawDraft: PublicationDraft,
  publishedAt: Date,
): ResolvedDraft {
  const draft = normalizeJson(rawDraft);
  const published = collectRecords(state.recordRows);
  const withdrawnTours = findWithdrawnTours(published.tours, draft.tours);
  const packRows = resolvePacks(state.packRows, draft, withdrawnTours);

  const withdrawnStopIds = withdrawnTours.flatMap((tour) => tour.stopIds);
  const sights = retainRecords(draft.sights, published.sights, withdrawnStopIds);
  const destinationIds = [...withdrawnTours, ...sights].map((record) => record.destinationId);
  const destinations = retainRecords(draft.destinations, published.destinations, destinationIds);

  const records = catalogueRecordsSchema.parse({
    destinations: destinations.map((destination) => ({
      ...destination,
      guides: summarizePacks(packRows, 'guide', destination.id),
      updatedAt: publishedAt.toISOString(),
    })),
    tours: [
      ...draft.tours.map((tour) => completeTour(tour, packRows)),
      ...withdrawnTours.map((tour) => ({ ...tour, isWithdrawn: true })),
    ],
    sights,
    places: draft.places,
    tips: draft.tips,
  });
  records.destinations = records.destinations.map((destination) =>
    preserveUpdatedAt(destination, published.destinations),
  );
  return { records, packRows, audioFiles: resolveAudioFiles(state.audioFiles, records) };
}
