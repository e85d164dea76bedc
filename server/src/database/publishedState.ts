import type { CatalogueRecords, RecordType } from '@ambavi/contract';
import { max } from 'drizzle-orm';

import type { Database, QueryExecutor } from './connection.ts';
import {
  type AudioFileRow,
  audioFilesTable,
  type PackRow,
  packsTable,
  publicationsTable,
  type RecordRow,
  recordsTable,
} from './schema.ts';

/** Everything that publishing has stored, including tombstones and removed packs. */
export interface PublishedState {
  /** The time of every publication, oldest first. */
  cursors: string[];
  recordRows: RecordRow[];
  packRows: PackRow[];
  audioFiles: AudioFileRow[];
}

export interface PublishedCatalogue {
  cursor: string | null;
  records: CatalogueRecords;
  packs: PackRow[];
}

export function mapRecordTypes<Value>(
  getValue: (recordType: RecordType) => Value,
): Record<RecordType, Value> {
  return {
    destinations: getValue('destinations'),
    tours: getValue('tours'),
    sights: getValue('sights'),
    places: getValue('places'),
    tips: getValue('tips'),
  };
}

/** Groups rows by type and drops tombstones. The data was validated when it was committed. */
export function collectRecords(rows: RecordRow[]): CatalogueRecords {
  return mapRecordTypes((recordType) =>
    rows.flatMap((row) => (row.recordType === recordType && row.data ? [row.data] : [])),
  ) as CatalogueRecords;
}

/** Consistent only inside a snapshot or under the commit lock. */
export async function selectPublishedState(transaction: QueryExecutor): Promise<PublishedState> {
  const publications = await transaction
    .select()
    .from(publicationsTable)
    .orderBy(publicationsTable.publishedAt);
  return {
    cursors: publications.map(({ publishedAt }) => publishedAt.toISOString()),
    recordRows: await transaction.select().from(recordsTable).orderBy(recordsTable.id),
    packRows: await transaction.select().from(packsTable),
    audioFiles: await transaction.select().from(audioFilesTable),
  };
}

export function readPublishedState(database: Database): Promise<PublishedState> {
  return database.transaction(selectPublishedState, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

/** Returns the records and packs that the API serves now. */
export async function readPublishedCatalogue(database: Database): Promise<PublishedCatalogue> {
  const state = await readPublishedState(database);
  return {
    cursor: state.cursors.at(-1) ?? null,
    records: collectRecords(state.recordRows),
    packs: state.packRows.filter((pack) => !pack.isRemoved),
  };
}

/** Returns a function that reads the newest publication's time. Its SQL is built once. */
export function prepareCursorQuery(database: Database): () => Promise<string | null> {
  const query = database
    .select({ publishedAt: max(publicationsTable.publishedAt) })
    .from(publicationsTable)
    .prepare('read_cursor');
  return async () => (await query.execute())[0]?.publishedAt?.toISOString() ?? null;
}
