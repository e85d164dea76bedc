import { z } from 'zod';

import { lenientCatalogueSchema } from '@/api/lenientCatalogueSchema';
import type { FileService } from '@/services/files';
import type { StorageIssueStore } from '@/store/storageIssueStore';
import { readVersionedFile } from '@/store/versionedFile';
import { serializeVersionedValue } from '@/store/versionedValue';

const CURRENT_PATH = 'catalogue/current.json';
const PREVIOUS_PATH = 'catalogue/previous.json';
const TEMPORARY_PATH = 'catalogue/next.tmp';

const snapshotSchema = z.object({
  /** The release that received the records. It dropped the fields and records it could not read. */
  appVersion: z.string(),
  cursor: z.string(),
  records: lenientCatalogueSchema.omit({ deletedIds: true, cursor: true, isFullSnapshot: true }),
});
export type CatalogueSnapshot = z.infer<typeof snapshotSchema>;

const FORMAT = { version: 1, schema: snapshotSchema };

export interface CatalogueCache {
  initialSnapshot: CatalogueSnapshot | null;
  /** Writes `snapshot` unless it is the saved one. Reports a failure in the issue store. */
  save(snapshot: CatalogueSnapshot): Promise<void>;
}

export async function openCatalogueCache(
  files: FileService,
  issues: StorageIssueStore,
): Promise<CatalogueCache> {
  const current = await readVersionedFile(files, CURRENT_PATH, FORMAT);
  const result =
    current.status === 'loaded' ? current : await readVersionedFile(files, PREVIOUS_PATH, FORMAT);
  const initialSnapshot = result.status === 'loaded' ? result.state : null;
  const isReadOnly = current.status === 'newerVersion' || result.status === 'newerVersion';
  if (isReadOnly) issues.setState({ catalogue: 'newerVersion' });
  // Only a readable current file may replace the previous copy.
  let isCurrentFileValid = current.status === 'loaded';
  let savedSnapshot = isCurrentFileValid ? initialSnapshot : null;

  async function writeSnapshot(snapshot: CatalogueSnapshot): Promise<void> {
    await files.write(TEMPORARY_PATH, serializeVersionedValue(FORMAT, snapshot));
    if (isCurrentFileValid) await files.move(CURRENT_PATH, PREVIOUS_PATH);
    isCurrentFileValid = false;
    await files.move(TEMPORARY_PATH, CURRENT_PATH);
    isCurrentFileValid = true;
  }

  return {
    initialSnapshot,
    async save(snapshot) {
      if (isReadOnly || snapshot === savedSnapshot) return;
      try {
        await writeSnapshot(snapshot);
      } catch {
        issues.setState({ catalogue: 'writeFailed' });
        return;
      }
      savedSnapshot = snapshot;
      if (issues.getState().catalogue) issues.setState({ catalogue: undefined });
    },
  };
}
