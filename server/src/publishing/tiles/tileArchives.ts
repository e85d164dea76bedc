import { zipSync } from 'fflate';

export interface TileFile {
  /** `{z}/{x}/{y}` */
  name: string;
  bytes: Uint8Array;
}

/** The phone holds a whole archive in memory while it extracts it. */
const MAX_ARCHIVE_CONTENT_BYTES = 1_000_000;

export function createArchive(tileFiles: TileFile[]): Uint8Array {
  const entries = Object.fromEntries(tileFiles.map(({ name, bytes }) => [name, bytes]));
  // ZIP stores local time, so a fixed local date gives equal bytes in every time zone.
  return zipSync(entries, { level: 0, mtime: new Date(2000, 0, 1) });
}

export function splitIntoArchives(tileFiles: TileFile[]): Uint8Array[] {
  const groups: { tileFiles: TileFile[]; sizeBytes: number }[] = [];
  for (const tileFile of tileFiles) {
    const group = groups.at(-1);
    const sizeBytes = tileFile.bytes.length;
    if (group && group.sizeBytes + sizeBytes <= MAX_ARCHIVE_CONTENT_BYTES) {
      group.tileFiles.push(tileFile);
      group.sizeBytes += sizeBytes;
    } else {
      groups.push({ tileFiles: [tileFile], sizeBytes });
    }
  }
  return groups.map((group) => createArchive(group.tileFiles));
}
