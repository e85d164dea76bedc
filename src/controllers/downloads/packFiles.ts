import type { PackFile, PackManifest } from '@ambavi/contract';

import { getUniqueFiles, sumSizeBytes } from '@/domain/packs';
import type { FileService } from '@/services/files';

import { downloadFile, type FileDownloadContext } from './fileDownload';
import { getMediaPath, getPartialPath } from './packPaths';
import { runWithRetries } from './retry';
import {
  copyExtractedArchive,
  extractArchive,
  readArchiveIndex,
  type TileTarget,
} from './tileArchive';

/** Enough to keep a link with a 100 ms round trip busy between requests. */
const WORKER_COUNT = 8;

export interface PackInventory {
  missingFiles: PackFile[];
  /** The received bytes of each missing file, keyed by URL. */
  partialBytesByUrl: Map<string, number>;
  bytesDone: number;
}

export interface PackFilesContext extends FileDownloadContext, TileTarget {
  retryDelaysMs: number[];
}

/** Finds what is on the phone already, from any pack or an interrupted transfer. */
export async function readInventory(
  files: FileService,
  manifest: PackManifest,
): Promise<PackInventory> {
  const missingFiles: PackFile[] = [];
  const partialBytesByUrl = new Map<string, number>();
  let bytesDone = sumSizeBytes(manifest.files);
  for (const file of getUniqueFiles(manifest.files)) {
    const isStored =
      file.fileType === 'tiles'
        ? (await readArchiveIndex(files, manifest.tileRegionId, file)) !== null
        : (await files.getSizeBytes(getMediaPath(file))) === file.sizeBytes;
    if (isStored) continue;
    const partialBytes = (await files.getSizeBytes(getPartialPath(file))) ?? 0;
    missingFiles.push(file);
    partialBytesByUrl.set(file.url, partialBytes);
    bytesDone -= file.sizeBytes - partialBytes;
  }
  return { missingFiles, partialBytesByUrl, bytesDone };
}

async function storeFile(context: PackFilesContext, file: PackFile): Promise<void> {
  const isArchive = file.fileType === 'tiles';
  if (isArchive && (await copyExtractedArchive(context, file))) {
    return context.reportProgress(file, file.sizeBytes);
  }
  await runWithRetries(() => downloadFile(context, file), context.retryDelaysMs, context.signal);
  if (isArchive) await extractArchive(context, file);
  else await context.files.move(getPartialPath(file), getMediaPath(file));
}

/**
 * Stores `missingFiles` concurrently. The first failure calls `abort`, which must abort
 * `context.signal`, and is thrown once no worker can write any more.
 */
export async function storeFiles(
  context: PackFilesContext,
  missingFiles: PackFile[],
  abort: () => void,
): Promise<void> {
  const queue = [...missingFiles].sort((first, second) => second.sizeBytes - first.sizeBytes);
  const errors: unknown[] = [];

  async function runWorker(workerIndex: number): Promise<void> {
    // Large files fill the link while the small ones wait for their round trips.
    const takeFile = (): PackFile | undefined =>
      workerIndex % 2 === 0 ? queue.shift() : queue.pop();
    try {
      for (let file = takeFile(); file; file = takeFile()) await storeFile(context, file);
    } catch (error) {
      errors.push(error);
      queue.length = 0;
      abort();
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, (_, index) => runWorker(index)));
  if (errors.length > 0) throw errors[0];
}
