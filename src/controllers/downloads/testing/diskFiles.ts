import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** Returns the path of every file under `rootDirectory`, relative to it. */
export function listFilesRecursively(rootDirectory) {
  return fs
    .readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => fs.statSync(path.join(rootDirectory, filePath)).isFile())
    .sort();
}

/**
 * A `FileService` on disk that does not confine paths, so that an escape would show. Change number
 * `killAtChange` is left half done, as by a kill, and every later change fails.
 */
export function createDiskFiles(rootDirectory, killAtChange = Infinity) {
  const resolvePath = (filePath) => path.join(rootDirectory, filePath);
  let changeCount = 0;

  function applyChange(applyFully, applyPartly?) {
    changeCount += 1;
    if (changeCount < killAtChange) return applyFully();
    if (changeCount === killAtChange) applyPartly?.();
    throw new Error(`the app was killed at change ${killAtChange}`);
  }

  function createParentDirectory(filePath) {
    fs.mkdirSync(path.dirname(resolvePath(filePath)), { recursive: true });
    return resolvePath(filePath);
  }

  function writeContent(filePath, content, flag) {
    const write = (part) => fs.writeFileSync(createParentDirectory(filePath), part, { flag });
    applyChange(
      () => write(content),
      () => write(content.slice(0, content.length / 2)),
    );
  }

  const removePath = (filePath) =>
    fs.rmSync(resolvePath(filePath), { recursive: true, force: true });
  const readBytes = (filePath) => fs.readFileSync(resolvePath(filePath));

  return {
    isKilled: () => changeCount >= killAtChange,
    getUri: resolvePath,
    getSizeBytes: async (filePath) =>
      fs.statSync(resolvePath(filePath), { throwIfNoEntry: false })?.size ?? null,
    getMd5: async (filePath) => createHash('md5').update(readBytes(filePath)).digest('hex'),
    readText: async (filePath) => readBytes(filePath).toString(),
    readBytes: async (filePath) => readBytes(filePath),
    write: async (filePath, content) => writeContent(filePath, content, 'w'),
    append: async (filePath, content) => writeContent(filePath, content, 'a'),
    // The phone's library deletes the target before it moves the source.
    move: async (fromPath, toPath) =>
      applyChange(
        () => fs.renameSync(resolvePath(fromPath), createParentDirectory(toPath)),
        () => removePath(toPath),
      ),
    remove: async (filePath) => applyChange(() => removePath(filePath)),
    list: async (directoryPath) =>
      fs.existsSync(resolvePath(directoryPath)) ? fs.readdirSync(resolvePath(directoryPath)) : [],
    getFreeSpaceBytes: async () => Number.MAX_SAFE_INTEGER,
  };
}
