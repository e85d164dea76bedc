import { readFile, stat } from 'node:fs/promises';

import { LRUCache } from 'lru-cache';

export interface StoredFile {
  path: string;
  sizeBytes: number;
  /** Absent for a file that is too large to cache, which is streamed from `path`. */
  content?: Buffer;
}

/** Resolves to `undefined` when there is no file at `filePath`. */
export type FileReader = (filePath: string) => Promise<StoredFile | undefined>;

export const MAX_CACHED_FILE_BYTES = 4 * 1024 * 1024;
const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;
// Media never changes, so the lifetime only bounds how long a pruned file is still served.
const CACHE_LIFETIME_MS = 60_000;

async function loadFile(path: string): Promise<StoredFile | undefined> {
  try {
    const { size: sizeBytes } = await stat(path);
    if (sizeBytes > MAX_CACHED_FILE_BYTES) return { path, sizeBytes };
    return { path, sizeBytes, content: await readFile(path) };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

/** Node has no `sendfile`, so immutable files are served from a bounded memory cache. */
export function createFileReader(): FileReader {
  const cache = new LRUCache<string, StoredFile>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (file) => ENTRY_OVERHEAD_BYTES + (file.content?.length ?? 0),
    ttl: CACHE_LIFETIME_MS,
    fetchMethod: loadFile,
    // An entry that is evicted while it loads must still reach the requests that wait for it.
    ignoreFetchAbort: true,
  });
  return (filePath) => cache.fetch(filePath);
}
