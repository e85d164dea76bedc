import { strFromU8 } from 'fflate';
import { md5 } from 'js-md5';

import type { FileService } from '@/services/files';

import { concatenateBytes, encodeContent } from './bytes';
import { findDescendants, listChildren } from './filePaths';

export interface FakeFiles extends FileService {
  /** Every file's bytes, by path. */
  contents: Map<string, Uint8Array>;
  /** The prefix of `getUri`. Changing it simulates an iOS update. */
  rootUri: string;
  /** Writing then uses this space up, and fails when it is gone; removing returns it. */
  setFreeSpaceBytes(freeSpaceBytes: number): void;
}

const DEFAULT_CAPACITY_BYTES = 10_000_000_000;

export function createFakeFiles(contents = new Map<string, Uint8Array>()): FakeFiles {
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  function getUsedBytes(): number {
    let usedBytes = 0;
    for (const bytes of contents.values()) usedBytes += bytes.length;
    return usedBytes;
  }

  function getBytes(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`file "${path}" does not exist`);
    return bytes;
  }

  function setBytes(path: string, bytes: Uint8Array): void {
    const addedBytes = bytes.length - (contents.get(path)?.length ?? 0);
    if (addedBytes > capacityBytes - getUsedBytes()) {
      throw new Error(`cannot write "${path}": ENOSPC (No space left on device)`);
    }
    contents.set(path, bytes);
  }

  const files: FakeFiles = {
    contents,
    rootUri: 'file:///documents/',
    setFreeSpaceBytes(freeSpaceBytes) {
      capacityBytes = getUsedBytes() + freeSpaceBytes;
    },
    getUri: (path) => files.rootUri + path,
    getSizeBytes: async (path) => contents.get(path)?.length ?? null,
    getMd5: async (path) => md5(getBytes(path)),
    readText: async (path) => strFromU8(getBytes(path)),
    readBytes: async (path) => getBytes(path).slice(),
    write: async (path, content) => setBytes(path, encodeContent(content)),
    append: async (path, content) =>
      setBytes(path, concatenateBytes(contents.get(path) ?? new Uint8Array(), content)),
    async move(fromPath, toPath) {
      const bytes = getBytes(fromPath);
      contents.delete(fromPath);
      contents.set(toPath, bytes);
    },
    async remove(path) {
      for (const removedPath of [path, ...findDescendants(contents.keys(), path)])
        contents.delete(removedPath);
    },
    list: async (directoryPath) => listChildren(contents.keys(), directoryPath),
    getFreeSpaceBytes: async () => capacityBytes - getUsedBytes(),
  };
  return files;
}
