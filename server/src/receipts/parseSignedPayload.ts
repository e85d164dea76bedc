import type { z } from 'zod';

/** Returns `undefined` unless `json` is JSON that matches `schema`. */
export function parseSignedPayload<Payload>(
  schema: z.ZodType<Payload>,
  json: string,
): Payload | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
