import type { Language } from '@ambavi/contract';
import { z } from 'zod';

import { findScriptError } from './scripts.ts';

/** YAML reads a key with no value as `null`, which means the same as an absent key. */
export function createOptionalSchema<Value extends z.ZodType>(
  value: Value,
): z.ZodOptional<z.ZodPreprocess<z.ZodOptional<Value>>> {
  return z.preprocess((input) => input ?? undefined, value.optional()).optional();
}

/** Scalars are read as strings, so a quoted number and a bare one are the same value. */
export function createNumberSchema(value: z.ZodNumber): z.ZodType<number> {
  return z
    .string()
    .trim()
    .regex(/^[+-]?\d+(?:\.\d+)?$/, {
      error: ({ input }) => `expected a number such as 120 or 41.6938, received "${input}"`,
    })
    .transform(Number)
    .pipe(value);
}

export const textSchema = z
  .string()
  .overwrite((text) => text.replace(/[^\S\n]+$/gm, '').trim())
  .min(1, 'must not be empty');

export const dateSchema = z.iso.date({
  error: ({ input }) => `expected a date as YYYY-MM-DD, received "${input}"`,
});

export const httpUrlSchema = z.url({ protocol: /^https?$/ });

function createLanguageTextSchema(language: Language, isLatinAllowed: boolean): z.ZodString {
  return textSchema.superRefine((text, context) => {
    const message = findScriptError(text, language, isLatinAllowed);
    if (message !== null) context.addIssue({ code: 'custom', message });
  });
}

export const translatedTextSchema = z.strictObject({
  en: createLanguageTextSchema('en', false),
  ru: createOptionalSchema(createLanguageTextSchema('ru', false)),
  ka: createOptionalSchema(createLanguageTextSchema('ka', false)),
});

/** A brand name may stay in Latin letters in every language. */
export const translatedNameSchema = translatedTextSchema.extend({
  ru: createOptionalSchema(createLanguageTextSchema('ru', true)),
  ka: createOptionalSchema(createLanguageTextSchema('ka', true)),
});
