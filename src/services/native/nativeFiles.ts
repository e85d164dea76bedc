import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../files';
import type { LifecycleService } from '../lifecycle';

const ROOT_DIRECTORY_NAME = 'ambavi';
const APPEND_MARGIN_BYTES = 5_000_000;
const YIELD_INTERVAL_MS = 30;

function assertRelativePath(path: string): void {
  const isValid = path
    .split('/')
    .every((segment) => /^[\w.-]+$/.test(segment) && !/^\.+$/.test(segment));
  if (!isValid) throw new Error(`path "${path}" is not a plain path inside the app's directory`);
}

export function createNativeFiles(lifecycle: LifecycleService): FileService {
  const rootUri = new Directory(Paths.document, ROOT_DIRECTORY_NAME).uri;
  let lastYieldMs = Date.now();

  /** Writes are synchronous, so a run of tiles would freeze the screen. Background timers can stop. */
  async function yieldToRenderer(): Promise<void> {
    if (Date.now() - lastYieldMs < YIELD_INTERVAL_MS || !lifecycle.isForeground()) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldMs = Date.now();
  }

  function getUri(path: string): string {
    assertRelativePath(path);
    return Paths.join(rootUri, path);
  }

  function openFile(path: string): File {
    return new File(getUri(path));
  }

  /** Neither platform creates a parent directory on a write or a move. */
  function openFileForWriting(path: string): File {
    const file = openFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri,
    async getSizeBytes(path) {
      const file = openFile(path);
      return file.exists ? file.size : null;
    },
    async getMd5(path) {
      const { md5 } = openFile(path);
      if (!md5) throw new Error(`cannot read "${path}" for its MD5`);
      return md5;
    },
    readText: async (path) => openFile(path).text(),
    readBytes: async (path) => openFile(path).bytes(),
    async write(path, content) {
      openFileForWriting(path).write(content);
      await yieldToRenderer();
    },
    async append(path, content) {
      // On iOS, appending to a full disk raises an Objective-C exception and not a Swift error.
      if (Paths.availableDiskSpace < content.length + APPEND_MARGIN_BYTES) {
        throw new Error(`cannot append to "${path}": ENOSPC (No space left on device)`);
      }
      openFileForWriting(path).write(content, { append: true });
    },
    move: async (fromPath, toPath) =>
      openFile(fromPath).move(openFileForWriting(toPath), { overwrite: true }),
    async remove(path) {
      // Each class reports `exists` only for its own kind, and `delete` throws for a missing path.
      const entries = [openFile(path), new Directory(getUri(path))];
      entries.find((entry) => entry.exists)?.delete();
    },
    async list(directoryPath) {
      const directory = new Directory(getUri(directoryPath));
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    // Less the margin that `append` keeps, so that callers and `append` agree on when the disk is full.
    getFreeSpaceBytes: async () => Math.max(0, Paths.availableDiskSpace - APPEND_MARGIN_BYTES),
  };
}
