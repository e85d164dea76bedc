import { getMediaFileName } from '@ambavi/contract';
import { gte, isNull, or, sql } from 'drizzle-orm';

import { listAudioFileNames } from './audioAccess.ts';
import type { Database, QueryExecutor } from './connection.ts';
import type { ResolvedDraft } from './resolveDraft.ts';
import { mediaReferencesTable } from './schema.ts';

export interface MediaNames {
  /** `<md5>.<extension>` */
  fileNames: Set<string>;
  tileRegionIds: Set<string>;
}

function listReferencedMedia({ records, packRows }: ResolvedDraft): MediaNames {
  const { destinations, tours, sights } = records;
  const packs = packRows.filter((pack) => !pack.isRemoved);
  const images = [...destinations, ...tours, ...sights].flatMap((record) => record.images);
  const urls = [
    ...images.flatMap((image) => [image.url, image.thumbnailUrl]),
    ...destinations.map((destination) => destination.coverUrl),
    ...sights.flatMap((sight) => sight.photoUrls),
    ...packs.flatMap((pack) => pack.files.map((file) => file.url)),
  ];
  return {
    fileNames: new Set([...urls.map(getMediaFileName), ...sights.flatMap(listAudioFileNames)]),
    tileRegionIds: new Set([...destinations, ...packs].map((owner) => owner.tileRegionId)),
  };
}

export async function updateMediaReferences(
  transaction: QueryExecutor,
  resolved: ResolvedDraft,
  publishedAt: Date,
): Promise<void> {
  const { mediaType, name, unreferencedAt } = mediaReferencesTable;
  const { fileNames, tileRegionIds } = listReferencedMedia(resolved);
  await transaction
    .update(mediaReferencesTable)
    .set({ unreferencedAt: publishedAt })
    .where(isNull(unreferencedAt));
  for (const [type, names] of Object.entries({ file: fileNames, tile_region: tileRegionIds })) {
    await transaction
      .insert(mediaReferencesTable)
      .select(sql`select ${type}, unnest(${sql.param([...names])}::text[]), null`)
      .onConflictDoUpdate({ target: [mediaType, name], set: { unreferencedAt: null } });
  }
}

/**
 * Returns the media that the catalogue refers to now, or did at any time from `since` on.
 * Anything else was dropped earlier, or was written by a publish that never committed.
 */
export async function readMediaReferencedSince(
  database: Database,
  since: Date,
): Promise<MediaNames> {
  const { unreferencedAt } = mediaReferencesTable;
  const rows = await database
    .select()
    .from(mediaReferencesTable)
    .where(or(isNull(unreferencedAt), gte(unreferencedAt, since)));
  const media: MediaNames = { fileNames: new Set(), tileRegionIds: new Set() };
  for (const row of rows) {
    (row.mediaType === 'file' ? media.fileNames : media.tileRegionIds).add(row.name);
  }
  return media;
}
