import { z } from 'zod';

import type { FileService } from '@/services/files';

export interface FileFormat<State> {
  /** When this rises, `schema` must also read every earlier version's fixture. */
  version: number;
  schema: z.ZodType<State>;
}

/** A `newerVersion` or `readFailed` file may hold valid data, so it must not be deleted. */
export type VersionedFileResult<State> =
  | { status: 'loaded'; state: State }
  | { status: 'missing' | 'corrupt' | 'newerVersion' | 'readFailed' };

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

export async function readVersionedFile<State>(
  files: FileService,
  path: string,
  format: FileFormat<State>,
): Promise<VersionedFileResult<State>> {
  let text: string;
  try {
    if ((await files.getSizeBytes(path)) === null) return { status: 'missing' };
    text = await files.readText(path);
  } catch {
    return { status: 'readFailed' };
  }
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version > format.version) return { status: 'newerVersion' };
    return { status: 'loaded', state: format.schema.parse(envelope.state) };
  } catch {
    return { status: 'corrupt' };
  }
}

export function serializeVersionedFile<State>(format: FileFormat<State>, state: State): string {
  return JSON.stringify({ version: format.version, state });
}
