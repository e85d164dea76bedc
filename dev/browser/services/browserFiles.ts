import { openDB } from 'idb';
import { md5 } from 'js-md5';

import type { FileService } from '@/services/files';

import { findDescendants, listChildren } from '../../fakes/filePaths';

const STORE_NAME = 'files';
const DEFAULT_FREE_SPACE_BYTES = 2_000_000_000;
/** Fails to load, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

/** Files in IndexedDB. `getUri` is synchronous, so a handle to every blob is also kept in memory. */
export function createBrowserFiles(): FileService {
  const blobs = new Map<string, Blob>();
  const objectUrls = new Map<string, string>();
  const database = openDB('ambavi', 1, {
    upgrade: (created) => created.createObjectStore(STORE_NAME),
  });
  const loaded = database.then(async (opened) => {
    const { store } = opened.transaction(STORE_NAME);
    const [paths, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
    paths.forEach((path, index) => blobs.set(String(path), values[index]));
    return blobs;
  });

  async function getBlob(path: string): Promise<Blob> {
    const blob = (await loaded).get(path);
    if (!blob) throw new Error(`file "${path}" does not exist`);
    return blob;
  }

  /** Applies all changes in one transaction. A `null` blob deletes its path. */
  async function applyChanges(changes: [path: string, blob: Blob | null][]): Promise<void> {
    await loaded;
    const { store, done } = (await database).transaction(STORE_NAME, 'readwrite', {
      durability: 'relaxed',
    });
    await Promise.all([
      ...changes.map(([path, blob]) => (blob ? store.put(blob, path) : store.delete(path))),
      done,
    ]);
    for (const [path, blob] of changes) {
      URL.revokeObjectURL(objectUrls.get(path) ?? '');
      objectUrls.delete(path);
      if (blob) blobs.set(path, blob);
      else blobs.delete(path);
    }
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await (await getBlob(path)).arrayBuffer());
  }

  return {
    getUri(path) {
      const blob = blobs.get(path);
      if (!blob) return MISSING_FILE_URI;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    getSizeBytes: async (path) => (await loaded).get(path)?.size ?? null,
    getMd5: async (path) => md5(await readBytes(path)),
    readText: async (path) => (await getBlob(path)).text(),
    readBytes,
    write: (path, content) => applyChanges([[path, new Blob([content.slice()])]]),
    async append(path, content) {
      const head = (await loaded).get(path) ?? '';
      await applyChanges([[path, new Blob([head, content.slice()])]]);
    },
    move: async (fromPath, toPath) =>
      applyChanges([
        [fromPath, null],
        [toPath, await getBlob(fromPath)],
      ]),
    async remove(path) {
      const removedPaths = [path, ...findDescendants((await loaded).keys(), path)];
      await applyChanges(removedPaths.map((removedPath) => [removedPath, null]));
    },
    list: async (directoryPath) => listChildren((await loaded).keys(), directoryPath),
    async getFreeSpaceBytes() {
      // `navigator.storage` exists only on localhost and HTTPS.
      const { quota = DEFAULT_FREE_SPACE_BYTES, usage = 0 } =
        (await navigator.storage?.estimate()) ?? {};
      return quota - usage;
    },
  };
}
