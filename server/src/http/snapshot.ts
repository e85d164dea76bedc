import type { CatalogueResponse, PackManifest } from '@ambavi/contract';
import { LRUCache } from 'lru-cache';

import { formatPackKey } from '../database/draft.ts';
import { collectRecords, mapRecordTypes, type PublishedState } from '../database/publishedState.ts';
import { createEncodedBody, type EncodedBody } from './encodedBody.ts';

/** One publication, indexed for the API. */
export interface Snapshot {
  cursor: string | null;
  getCatalogueBody: (since: string | undefined) => EncodedBody;
  manifestByPackKey: Map<string, EncodedBody>;
  tourIdByProductId: Map<string, string>;
  /** An empty list marks free audio. An absent file is not published. */
  tourIdsByAudioFileName: Map<string, string[]>;
}

const MAX_DELTA_CACHE_BYTES = 32 * 1024 * 1024;

/** Returns the changes after `sinceMs`, or everything when it is `null`. */
function createCatalogueResponse(state: PublishedState, sinceMs: number | null): CatalogueResponse {
  const isFullSnapshot = sinceMs === null;
  const rows = state.recordRows.filter((row) =>
    isFullSnapshot ? row.data : row.changedAt.getTime() > sinceMs,
  );
  return {
    ...collectRecords(rows),
    deletedIds: mapRecordTypes((recordType) =>
      rows.filter((row) => row.recordType === recordType && !row.data).map((row) => row.id),
    ),
    cursor: state.cursors.at(-1) ?? null,
    isFullSnapshot,
  };
}

function indexManifests({ packRows }: PublishedState): Map<string, EncodedBody> {
  return new Map(
    packRows
      .filter((pack) => !pack.isRemoved)
      .map(({ version, tileRegionId, files, ...key }) => [
        formatPackKey(key),
        createEncodedBody({ version, tileRegionId, files } satisfies PackManifest),
      ]),
  );
}

export function createSnapshot(state: PublishedState): Snapshot {
  const publicationTimesMs = new Set(state.cursors.map(Date.parse));
  const fullBody = createEncodedBody(createCatalogueResponse(state, null));
  const deltaBodies = new LRUCache<number, EncodedBody>({
    maxSize: MAX_DELTA_CACHE_BYTES,
    sizeCalculation: (body) => body.json.length,
    memoMethod: (sinceMs) => createEncodedBody(createCatalogueResponse(state, sinceMs)),
  });
  const { tours } = collectRecords(state.recordRows);
  return {
    cursor: state.cursors.at(-1) ?? null,
    getCatalogueBody(since) {
      const sinceMs = Date.parse(since ?? '');
      return publicationTimesMs.has(sinceMs) ? deltaBodies.memo(sinceMs) : fullBody;
    },
    manifestByPackKey: indexManifests(state),
    tourIdByProductId: new Map(tours.map((tour) => [tour.productId, tour.id])),
    tourIdsByAudioFileName: new Map(state.audioFiles.map((file) => [file.fileName, file.tourIds])),
  };
}
