import type { PackFile } from '@ambavi/contract';

import type { ApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import type { MediaClient, RangeResponse } from '@/api/mediaClient';
import type { FileService } from '@/services/files';

import type { Authorizer } from './accessToken';
import { getPartialPath } from './packPaths';
import { hasHttpStatus } from './retry';

/** Bounds memory, because a phone's `fetch` buffers a response however slowly it is read. */
const MAX_RANGE_BYTES = 2 * 1024 * 1024;
/** File writes block the JavaScript thread, so small parts of a body are written together. */
const WRITE_BUFFER_BYTES = 256 * 1024;

export interface FileDownloadContext {
  files: FileService;
  api: ApiClient;
  mediaClient: MediaClient;
  /** `null` for a pack whose audio is free. */
  authorize: Authorizer | null;
  reportProgress(file: PackFile, bytesDone: number): void;
}

function concatenateBytes(parts: Uint8Array[], sizeBytes: number): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

async function discardPartialFile(context: FileDownloadContext, file: PackFile): Promise<void> {
  await context.files.remove(getPartialPath(file));
  context.reportProgress(file, 0);
}

/** Appends the body to the partial file. What arrived before a lost connection is kept. */
async function appendResponse(
  context: FileDownloadContext,
  file: PackFile,
  response: RangeResponse,
): Promise<void> {
  if (response.startByte === 0) await context.files.write(getPartialPath(file), new Uint8Array());
  let receivedBytes = response.startByte;
  let writtenBytes = receivedBytes;
  const parts: Uint8Array[] = [];

  async function writeParts(): Promise<void> {
    if (parts.length === 0) return;
    const bytes = concatenateBytes(parts.splice(0), receivedBytes - writtenBytes);
    writtenBytes = receivedBytes;
    await context.files.append(getPartialPath(file), bytes);
  }

  try {
    for (let part = await response.read(); part; part = await response.read()) {
      parts.push(part);
      receivedBytes += part.length;
      if (receivedBytes > response.endByte) break;
      context.reportProgress(file, receivedBytes);
      if (receivedBytes - writtenBytes >= WRITE_BUFFER_BYTES) await writeParts();
    }
  } finally {
    await writeParts();
  }
  if (receivedBytes === response.endByte) return;
  await discardPartialFile(context, file);
  throw new ApiError(
    { kind: 'invalidResponse' },
    `${file.url}: body ended at byte ${receivedBytes}, expected ${response.endByte}`,
  );
}

async function downloadRange(
  context: FileDownloadContext,
  file: PackFile,
  startByte: number,
): Promise<void> {
  const { api, mediaClient, authorize } = context;
  const requestRange = (accessToken?: string): Promise<void> =>
    mediaClient.requestRange(
      {
        url: api.resolveUrl(file.url, accessToken),
        startByte,
        endByte: Math.min(startByte + MAX_RANGE_BYTES, file.sizeBytes),
        fileSizeBytes: file.sizeBytes,
      },
      (response) => appendResponse(context, file, response),
    );
  try {
    await (authorize && file.fileType === 'audio' ? authorize(requestRange) : requestRange());
  } catch (error) {
    if (hasHttpStatus(error, 416)) await discardPartialFile(context, file);
    throw error;
  }
}

/** Makes one attempt to complete the file at its partial path, and verifies its checksum. */
export async function downloadFile(context: FileDownloadContext, file: PackFile): Promise<void> {
  const { files } = context;
  const path = getPartialPath(file);
  if (file.sizeBytes === 0) await files.write(path, new Uint8Array());
  for (;;) {
    const sizeBytes = (await files.getSizeBytes(path)) ?? 0;
    if (sizeBytes >= file.sizeBytes) break;
    await downloadRange(context, file, sizeBytes);
  }
  const md5 = await files.getMd5(path);
  if (md5 === file.md5) return;
  await discardPartialFile(context, file);
  throw new ApiError(
    { kind: 'invalidResponse' },
    `${file.url}: md5 is ${md5}, expected ${file.md5}`,
  );
}
