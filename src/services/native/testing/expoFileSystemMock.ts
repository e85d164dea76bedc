import { createHash } from 'node:crypto';

// Follows the native modules of expo-file-system 57, including what they refuse.

const DOCUMENT_URI = 'file:///data/documents';
const files = new Map<string, Buffer>();
const directories = new Set<string>();

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function joinUris(...parts: (string | { uri: string })[]) {
  return parts
    .map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, ''))
    .join('/');
}

abstract class Entry {
  protected readonly key: string;

  constructor(...parts: (string | { uri: string })[]) {
    this.key = joinUris(...parts);
  }

  get name() {
    return this.key.slice(this.key.lastIndexOf('/') + 1);
  }

  abstract get exists(): boolean;

  delete() {
    if (!this.exists) throw new Error(`${this.key} does not exist`);
    for (const key of [...files.keys(), ...directories]) {
      if (key !== this.key && !key.startsWith(`${this.key}/`)) continue;
      files.delete(key);
      directories.delete(key);
    }
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.key}/`;
  }

  get exists() {
    return directories.has(this.key);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.key} already exists`);
    if (this.exists) return;
    if (intermediates)
      new Directory(getParentUri(this.key)).create({ intermediates, idempotent: true });
    if (!directories.has(getParentUri(this.key))) throw new Error(`${this.key} has no parent`);
    directories.add(this.key);
  }

  list() {
    if (!this.exists) throw new Error(`${this.key} does not exist`);
    const childKeys = [...files.keys(), ...directories].filter(
      (key) => getParentUri(key) === this.key,
    );
    return childKeys.map((key) => (files.has(key) ? new File(key) : new Directory(key)));
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.key);
  }

  get size() {
    return files.get(this.key)?.length ?? 0;
  }

  get md5() {
    return this.exists ? createHash('md5').update(this.read()).digest('hex') : null;
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.key));
  }

  write(content: string | Uint8Array, { append = false } = {}) {
    if (!this.parentDirectory.exists) throw new Error(`${this.key} has no parent`);
    const head = append && this.exists ? [this.read()] : [];
    files.set(this.key, Buffer.concat([...head, Buffer.from(content)]));
  }

  async text() {
    return this.read().toString();
  }

  async bytes() {
    return new Uint8Array(this.read());
  }

  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.key} already exists`);
    destination.write(this.read());
    this.delete();
  }

  private read() {
    const content = files.get(this.key);
    if (!content) throw new Error(`${this.key} does not exist`);
    return content;
  }
}

export const Paths = {
  document: new Directory(DOCUMENT_URI),
  availableDiskSpace: 0,
  join: joinUris,
};

export function resetFileSystemMock() {
  files.clear();
  directories.clear();
  directories.add(DOCUMENT_URI);
  Paths.availableDiskSpace = 10_000_000_000;
}
