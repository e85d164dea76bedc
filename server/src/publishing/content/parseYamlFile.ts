import { LineCounter, isMap, isScalar, isSeq, parseDocument } from 'yaml';
import type { z } from 'zod';

import {
  type ContentError,
  type FieldPath,
  type RecordSource,
  createFieldError,
  createFileError,
  getErrorMessage,
} from './contentError.ts';
import { findSyntaxErrors } from './findSyntaxErrors.ts';
import { readTextFile } from './readFiles.ts';

const MAX_FILE_SIZE_BYTES = 200_000;

type ParseResult<Value> =
  | { isValid: true; value: Value; source: RecordSource }
  | { isValid: false; errors: ContentError[] };

function findFieldOffset(node: unknown, [key, ...remainingPath]: FieldPath): number | undefined {
  if (isMap(node)) {
    const pair = node.items.find((item) => isScalar(item.key) && item.key.value === key);
    const keyOffset = isScalar(pair?.key) ? pair.key.range?.[0] : undefined;
    return findFieldOffset(pair?.value, remainingPath) ?? keyOffset;
  }
  if (!isSeq(node) || typeof key !== 'number') return undefined;
  const item = node.items[key];
  if (!isScalar(item) && !isMap(item) && !isSeq(item)) return undefined;
  return findFieldOffset(item, remainingPath) ?? item.range?.[0];
}

/** Text that is pasted from a web page brings no-break spaces, which YAML does not split on. */
function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ');
}

function convertIssue(issue: z.core.$ZodIssue, source: RecordSource): ContentError[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => createFieldError(source, [...issue.path, key], 'unknown key'));
  }
  const isAbsent = issue.input === undefined || issue.input === null;
  if (!isAbsent || issue.code === 'custom') {
    return [createFieldError(source, issue.path, issue.message)];
  }
  return [createFieldError(source, issue.path, issue.path.length ? 'is required' : 'is empty')];
}

function parseYamlText<Value>(
  file: string,
  text: string,
  schema: z.ZodType<Value>,
): ParseResult<Value> {
  const lineCounter = new LineCounter();
  // The failsafe schema keeps every scalar a string, so that `name: 1921` stays text.
  const document = parseDocument(text, {
    schema: 'failsafe',
    customTags: ['null'],
    lineCounter,
    prettyErrors: false,
  });
  const syntaxErrors = findSyntaxErrors(document, text).map(({ offset, message }) => ({
    ...createFileError(file, message),
    line: lineCounter.linePos(offset).line,
  }));
  if (syntaxErrors.length > 0) return { isValid: false, errors: syntaxErrors };

  const source: RecordSource = {
    file,
    getLine: (fieldPath) =>
      lineCounter.linePos(findFieldOffset(document.contents, fieldPath) ?? 0).line,
  };
  const result = schema.safeParse(document.toJS(), { reportInput: true });
  if (result.success) return { isValid: true, value: result.data, source };
  const errors = result.error.issues.flatMap((issue) => convertIssue(issue, source));
  return { isValid: false, errors };
}

export async function parseYamlFile<Value>(
  file: string,
  schema: z.ZodType<Value>,
): Promise<ParseResult<Value>> {
  try {
    const text = await readTextFile(file, MAX_FILE_SIZE_BYTES);
    return parseYamlText(file, normalizeText(text), schema);
  } catch (error) {
    const message = `cannot be read as UTF-8 YAML: ${getErrorMessage(error)}`;
    return { isValid: false, errors: [createFileError(file, message)] };
  }
}
