import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/connection.ts';
import { prepareCursorQuery, readPublishedState } from '../database/publishedState.ts';
import { coalesceCalls } from './coalesceCalls.ts';
import { HttpError } from './errors.ts';
import { createSnapshot, type Snapshot } from './snapshot.ts';

export type SnapshotReader = () => Promise<Snapshot>;

/**
 * Keeps the current publication in memory. Concurrent requests share one index lookup that starts
 * after they arrive, so no instance answers from a publication that was already replaced.
 */
export function createSnapshotReader(database: Database, log: FastifyBaseLogger): SnapshotReader {
  const readCursor = prepareCursorQuery(database);
  let snapshot: Snapshot | undefined;

  return coalesceCalls(async () => {
    try {
      const cursor = await readCursor();
      if (snapshot?.cursor !== cursor)
        snapshot = createSnapshot(await readPublishedState(database));
      return snapshot;
    } catch (error) {
      log.error({ err: error }, 'cannot read the current publication');
      throw new HttpError(503, 'database_unavailable', 'The database does not answer');
    }
  });
}
