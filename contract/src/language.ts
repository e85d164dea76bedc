import { z } from 'zod';

export const LANGUAGES = ['en', 'ru', 'ka'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** English is required, because it is the fallback for the other languages. */
export const localizedTextSchema = z.object({
  en: z.string().min(1),
  ru: z.string().optional(),
  ka: z.string().optional(),
});
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Builds a schema with one optional value per language. Unknown languages are dropped. */
export function createPerLanguageSchema<Value extends z.ZodType>(
  value: Value,
): z.ZodObject<Record<Language, z.ZodOptional<Value>>> {
  return z.object({ en: value.optional(), ru: value.optional(), ka: value.optional() });
}
