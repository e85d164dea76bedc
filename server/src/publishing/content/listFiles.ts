import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Hidden files, editor backups and lock files, and what Windows and macOS leave in directories. */
const SYSTEM_NAME_PATTERN =
  /^(?:[.~#].*|.*~|.*\.(?:bak|swp|tmp)|.*:Zone\.Identifier|thumbs\.db|desktop\.ini|icon\r|__macosx)$/i;

/** Returns the sorted paths of the files under `directory`, without system files. */
export async function listFiles(directory: string): Promise<string[]> {
  if (!existsSync(directory)) return [];
  const entries = await readdir(directory, { withFileTypes: true });
  const nestedPaths = await Promise.all(
    entries
      .filter((entry) => !SYSTEM_NAME_PATTERN.test(entry.name))
      .map(async (entry) => {
        const entryPath = path.join(directory, entry.name);
        return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
      }),
  );
  return nestedPaths.flat().sort();
}
