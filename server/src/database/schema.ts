import type { Language, PackFile, PackType, RecordType } from '@ambavi/contract';
import { boolean, integer, json, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

// Millisecond precision, so that a timestamp survives the round trip through a cursor.
const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

export const publicationsTable = pgTable('publications', {
  publishedAt: timestamp('published_at', TIMESTAMP_OPTIONS).primaryKey(),
});

export const recordsTable = pgTable(
  'records',
  {
    recordType: text('record_type').$type<RecordType>().notNull(),
    id: text('id').notNull(),
    /** The record as the API serves it; `null` is the tombstone of a deleted record. */
    data: json('data').$type<{ id: string }>(),
    changedAt: timestamp('changed_at', TIMESTAMP_OPTIONS)
      .notNull()
      .references(() => publicationsTable.publishedAt),
  },
  (table) => [primaryKey({ columns: [table.recordType, table.id] })],
);
export type RecordRow = typeof recordsTable.$inferSelect;

export const packsTable = pgTable(
  'packs',
  {
    packType: text('pack_type').$type<PackType>().notNull(),
    ownerId: text('owner_id').notNull(),
    lang: text('lang').$type<Language>().notNull(),
    version: integer('version').notNull(),
    tileRegionId: text('tile_region_id').notNull(),
    files: json('files').$type<PackFile[]>().notNull(),
    /** A removed pack keeps its row, so that its version continues if it returns. */
    isRemoved: boolean('is_removed').notNull(),
  },
  (table) => [primaryKey({ columns: [table.packType, table.ownerId, table.lang] })],
);
export type PackRow = typeof packsTable.$inferSelect;

/** Every audio file that was ever published, and who may fetch it. */
export const audioFilesTable = pgTable('audio_files', {
  fileName: text('file_name').primaryKey(),
  /** The sights that used the file most recently. */
  sightIds: text('sight_ids').array().notNull(),
  /** The tours whose tokens open the file; empty for free audio. */
  tourIds: text('tour_ids').array().notNull(),
});
export type AudioFileRow = typeof audioFilesTable.$inferSelect;

export const mediaReferencesTable = pgTable(
  'media_references',
  {
    mediaType: text('media_type').$type<'file' | 'tile_region'>().notNull(),
    name: text('name').notNull(),
    /** When the catalogue stopped referring to the media; `null` while it still does. */
    unreferencedAt: timestamp('unreferenced_at', TIMESTAMP_OPTIONS),
  },
  (table) => [primaryKey({ columns: [table.mediaType, table.name] })],
);
