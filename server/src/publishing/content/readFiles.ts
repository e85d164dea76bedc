import { readFile, stat } from 'node:fs/promises';

export async function assertFileSize(file: string, maxSizeBytes: number): Promise<void> {
  const { size } = await stat(file);
  if (size > maxSizeBytes) throw new Error(`${size} bytes exceeds the limit of ${maxSizeBytes}`);
}

export async function readTextFile(file: string, maxSizeBytes: number): Promise<string> {
  await assertFileSize(file, maxSizeBytes);
  return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
}
