import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { type PackFile, getMediaFileName } from '@ambavi/contract';
import writeFileAtomic from 'write-file-atomic';

import type { MediaLayout } from '../../mediaLayout.ts';

export type MediaFile = Omit<PackFile, 'fileType'>;

export function computeMd5(data: Uint8Array | string): string {
  return createHash('md5').update(data).digest('hex');
}

export function getMediaFilePath(layout: MediaLayout, url: string): string {
  return path.join(layout.filesDirectory, getMediaFileName(url));
}

/** Creates the directory if needed. A killed process leaves the whole file or none. */
export async function saveFile(file: string, data: Uint8Array | string): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFileAtomic(file, typeof data === 'string' ? data : Buffer.from(data));
}

/** An existing file is not rewritten: its name is its hash, so it holds the same bytes. */
export async function storeMediaFile(
  layout: MediaLayout,
  bytes: Uint8Array,
  extension: string,
): Promise<MediaFile> {
  const md5 = computeMd5(bytes);
  const url = `/media/${md5}.${extension}`;
  const file = getMediaFilePath(layout, url);
  if (!existsSync(file)) await saveFile(file, bytes);
  return { url, sizeBytes: bytes.length, md5 };
}
