import { z } from 'zod';

export interface VersionedFormat<State> {
  /** When this rises, `schema` must also read every earlier version's fixture. */
  version: number;
  schema: z.ZodType<State>;
}

export type ParsedValue<State> =
  { status: 'loaded'; state: State } | { status: 'corrupt' | 'newerVersion' };

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

export function parseVersionedValue<State>(
  format: VersionedFormat<State>,
  text: string,
): ParsedValue<State> {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version > format.version) return { status: 'newerVersion' };
    return { status: 'loaded', state: format.schema.parse(envelope.state) };
  } catch {
    return { status: 'corrupt' };
  }
}

export function serializeVersionedValue<State>(
  format: VersionedFormat<State>,
  state: State,
): string {
  return JSON.stringify({ version: format.version, state });
}
