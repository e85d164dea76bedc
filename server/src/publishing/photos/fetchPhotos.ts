import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { InputDirectories } from '../checks/checkContent.ts';
import { listIllustratedEntries } from '../content/content.ts';
import { InvalidContentError, getErrorMessage } from '../content/contentError.ts';
import { loadContent } from '../content/loadContent.ts';
import {
  findPhotoPath,
  getPhotoDirectory,
  getPhotoKey,
  loadSourceData,
} from '../content/sourceData.ts';
import { saveFile } from '../media/mediaFiles.ts';
import type { ProgressListener } from '../progress.ts';
import { RateLimitError, type Sleep, downloadPhoto } from './downloadPhoto.ts';

const REQUEST_INTERVAL_MS = 1000;

interface FetchOptions extends InputDirectories {
  onProgress?: ProgressListener;
  sleep?: Sleep;
}

interface FetchResult {
  missingCount: number;
  downloadedCount: number;
  /** One message per failed photo. */
  failures: string[];
}

async function listMissingPhotos(
  directories: InputDirectories,
): Promise<{ file: string; downloadUrl: string }[]> {
  const { content, errors } = await loadContent(directories.contentDirectory);
  if (errors.length > 0) throw new InvalidContentError(errors);
  const { sourceData } = await loadSourceData(directories.sourceDataDirectory);
  const photos = listIllustratedEntries(content)
    .flatMap((entry) => entry.photos)
    .filter(({ file }) => !findPhotoPath(sourceData, file))
    .flatMap(({ file, downloadUrl }) => (downloadUrl ? [{ file, downloadUrl }] : []));
  return [...new Map(photos.map((photo) => [getPhotoKey(photo.file), photo])).values()];
}

/** Downloads the listed photos that have a `downloadUrl` and no file yet, one at a time. */
export async function fetchPhotos(options: FetchOptions): Promise<FetchResult> {
  const { sourceDataDirectory, onProgress, sleep = setTimeout } = options;
  const photos = await listMissingPhotos(options);
  const result: FetchResult = { missingCount: photos.length, downloadedCount: 0, failures: [] };
  const reportProgress = (completedCount: number): void =>
    onProgress?.({ label: 'Photos', completedCount, totalCount: photos.length });

  reportProgress(0);
  for (const [index, { file, downloadUrl }] of photos.entries()) {
    if (index > 0) await sleep(REQUEST_INTERVAL_MS);
    try {
      const bytes = await downloadPhoto(downloadUrl, sleep);
      await saveFile(path.join(getPhotoDirectory(sourceDataDirectory), file), bytes);
      result.downloadedCount += 1;
    } catch (error) {
      result.failures.push(`${file}: ${downloadUrl}: ${getErrorMessage(error)}`);
      if (error instanceof RateLimitError) break;
    }
    reportProgress(index + 1);
  }
  return result;
}
