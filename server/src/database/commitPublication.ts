import { RECORD_TYPES } from '@ambavi/contract';
import { sql } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';

import type { Database, QueryExecutor } from './connection.ts';
import type { PublicationDraft } from './draft.ts';
import { acquireCommitLock } from './locks.ts';
import { updateMediaReferences } from './mediaReferences.ts';
import { createPlan, type PublicationPlan } from './planPublication.ts';
import { selectPublishedState } from './publishedState.ts';
import { type ResolvedDraft, resolveDraft } from './resolveDraft.ts';
import {
  audioFilesTable,
  packsTable,
  publicationsTable,
  type RecordRow,
  recordsTable,
} from './schema.ts';

export interface PublicationResult extends PublicationPlan {
  /** The newest publication's time; unchanged when `hasChanges` is false. */
  cursor: string | null;
}

// PostgreSQL accepts 65,535 parameters in one statement.
const ROWS_PER_INSERT = 1000;

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_INSERT) }, (_, index) =>
    rows.slice(index * ROWS_PER_INSERT, (index + 1) * ROWS_PER_INSERT),
  );
}

async function replaceRows<Table extends PgTable>(
  transaction: QueryExecutor,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  await transaction.delete(table);
  for (const batch of splitIntoBatches(rows)) await transaction.insert(table).values(batch);
}

function listChangedRows(
  plan: PublicationPlan,
  { records }: ResolvedDraft,
  changedAt: Date,
): RecordRow[] {
  return RECORD_TYPES.flatMap((recordType) => {
    const writtenIds = new Set([...plan.addedIds[recordType], ...plan.changedIds[recordType]]);
    const written = records[recordType].filter((record) => writtenIds.has(record.id));
    return [
      ...written.map((data) => ({ recordType, id: data.id, data, changedAt })),
      ...plan.removedIds[recordType].map((id) => ({ recordType, id, data: null, changedAt })),
    ];
  });
}

async function upsertRecords(transaction: QueryExecutor, rows: RecordRow[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insert(recordsTable)
      .values(batch)
      .onConflictDoUpdate({
        target: [recordsTable.recordType, recordsTable.id],
        set: { data: sql`excluded.data`, changedAt: sql`excluded.changed_at` },
      });
  }
}

/** Later than every earlier publication, even if the clock has stepped back. */
function getPublicationTime(cursor: string | null): Date {
  return new Date(Math.max(Date.now(), cursor ? Date.parse(cursor) + 1 : 0));
}

function assertNoWithdrawal({ withdrawnTourIds, productChangeTourIds }: PublicationPlan): void {
  const consequences = [
    ...withdrawnTourIds.map((id) => `withdraw tour "${id}"`),
    ...productChangeTourIds.map((id) => `change the productId of tour "${id}"`),
  ];
  if (consequences.length === 0) return;
  throw new Error(
    `This publication would ${consequences.join(' and ')}, which people may own. ` +
      'Pass --allow-withdrawal to confirm.',
  );
}

/** Publishes `draft` in one transaction. Its media files must already be written. */
export function commitPublication(
  database: Database,
  draft: PublicationDraft,
  { allowWithdrawal = false }: { allowWithdrawal?: boolean } = {},
): Promise<PublicationResult> {
  return database.transaction(async (transaction) => {
    await acquireCommitLock(transaction);
    const state = await selectPublishedState(transaction);
    const cursor = state.cursors.at(-1) ?? null;
    const publishedAt = getPublicationTime(cursor);
    const resolved = resolveDraft(state, draft, publishedAt);
    const plan = createPlan(state, resolved);
    if (!plan.hasChanges) return { ...plan, cursor };
    if (!allowWithdrawal) assertNoWithdrawal(plan);

    await transaction.insert(publicationsTable).values({ publishedAt });
    await upsertRecords(transaction, listChangedRows(plan, resolved, publishedAt));
    await replaceRows(transaction, packsTable, resolved.packRows);
    await replaceRows(transaction, audioFilesTable, resolved.audioFiles);
    await updateMediaReferences(transaction, resolved, publishedAt);
    return { ...plan, cursor: publishedAt.toISOString() };
  });
}
