/**
 * Files in the app's own directory. Every `path` is relative to it and uses `/`, because the
 * directory moves when iOS updates the app. Writing creates missing parent directories.
 */
export interface FileService {
  /** Returns a URI that the image view and the audio player can open. */
  getUri(path: string): string;
  /** Resolves to `null` when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  getMd5(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Not atomic: write to another path, then `move`. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  append(path: string, content: Uint8Array): Promise<void>;
  /** Moves a file, replacing the one at `toPath`. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. Does nothing when `path` does not exist. */
  remove(path: string): Promise<void>;
  /** Resolves to the names of the direct children; empty when the directory does not exist. */
  list(directoryPath: string): Promise<string[]>;
  getFreeSpaceBytes(): Promise<number>;
}
