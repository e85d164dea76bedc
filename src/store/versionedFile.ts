import type { FileService } from '@/services/files';

import { type ParsedValue, parseVersionedValue, type VersionedFormat } from './versionedValue';

/** A `newerVersion` or `readFailed` file may hold valid data, so it must not be deleted. */
export type VersionedFileResult<State> = ParsedValue<State> | { status: 'missing' | 'readFailed' };

export async function readVersionedFile<State>(
  files: FileService,
  path: string,
  format: VersionedFormat<State>,
): Promise<VersionedFileResult<State>> {
  try {
    if ((await files.getSizeBytes(path)) === null) return { status: 'missing' };
    return parseVersionedValue(format, await files.readText(path));
  } catch {
    return { status: 'readFailed' };
  }
}
