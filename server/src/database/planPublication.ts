import { isDeepStrictEqual } from 'node:util';

import { type CatalogueRecords, RECORD_TYPES, type RecordType } from '@ambavi/contract';

import { checkInvariants } from './checkInvariants.ts';
import type { Database } from './connection.ts';
import { formatPackKey, type PackKey, type PublicationDraft } from './draft.ts';
import {
  collectRecords,
  mapRecordTypes,
  type PublishedState,
  readPublishedState,
} from './publishedState.ts';
import { type ResolvedDraft, resolveDraft } from './resolveDraft.ts';

export interface PackVersionChange extends PackKey {
  /** 0 for a pack that was never published. */
  previousVersion: number;
  version: number;
}

export interface PublicationPlan {
  addedIds: Record<RecordType, string[]>;
  changedIds: Record<RecordType, string[]>;
  removedIds: Record<RecordType, string[]>;
  /** Tours that this publication withdraws, not those that an earlier one withdrew. */
  withdrawnTourIds: string[];
  /** Tours whose `productId` changes, which takes them from their owners. */
  productChangeTourIds: string[];
  packVersionChanges: PackVersionChange[];
  hasChanges: boolean;
}

function indexById(records: { id: string }[]): Map<string, unknown> {
  return new Map(records.map((record) => [record.id, record]));
}

function findPackVersionChanges(
  state: PublishedState,
  resolved: ResolvedDraft,
): PackVersionChange[] {
  const versionByKey = new Map(state.packRows.map((row) => [formatPackKey(row), row.version]));
  return resolved.packRows
    .map(({ packType, ownerId, lang, version }) => {
      const key = { packType, ownerId, lang };
      return { ...key, previousVersion: versionByKey.get(formatPackKey(key)) ?? 0, version };
    })
    .filter((change) => change.version > change.previousVersion);
}

/** Returns the tours whose buyers' receipts would no longer match. */
function findProductChanges(published: CatalogueRecords, next: CatalogueRecords): string[] {
  const productIdByTourId = new Map(next.tours.map((tour) => [tour.id, tour.productId]));
  return published.tours
    .filter((tour) => productIdByTourId.get(tour.id) !== tour.productId)
    .map((tour) => tour.id);
}

export function createPlan(state: PublishedState, resolved: ResolvedDraft): PublicationPlan {
  checkInvariants(resolved);
  const published = collectRecords(state.recordRows);
  const before = mapRecordTypes((type) => indexById(published[type]));
  const after = mapRecordTypes((type) => indexById(resolved.records[type]));
  const addedIds = mapRecordTypes((type) =>
    [...after[type].keys()].filter((id) => !before[type].has(id)),
  );
  const removedIds = mapRecordTypes((type) =>
    [...before[type].keys()].filter((id) => !after[type].has(id)),
  );
  const changedIds = mapRecordTypes((type) =>
    [...after[type].keys()].filter(
      (id) => before[type].has(id) && !isDeepStrictEqual(before[type].get(id), after[type].get(id)),
    ),
  );
  return {
    addedIds,
    changedIds,
    removedIds,
    withdrawnTourIds: resolved.records.tours
      .filter((tour) => tour.isWithdrawn && changedIds.tours.includes(tour.id))
      .map((tour) => tour.id),
    productChangeTourIds: findProductChanges(published, resolved.records),
    packVersionChanges: findPackVersionChanges(state, resolved),
    // A change to a pack also changes the summary in its owner's record.
    hasChanges: [addedIds, changedIds, removedIds].some((ids) =>
      RECORD_TYPES.some((type) => ids[type].length > 0),
    ),
  };
}

/** Returns what `commitPublication` would do with `draft`, and writes nothing. */
export async function planPublication(
  database: Database,
  draft: PublicationDraft,
): Promise<PublicationPlan> {
  const state = await readPublishedState(database);
  return createPlan(state, resolveDraft(state, draft, new Date()));
}
