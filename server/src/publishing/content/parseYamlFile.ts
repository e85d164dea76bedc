import { readFile, stat } from 'node:fs/promises';

import { type Document, LineCounter, isMap, isScalar, isSeq, parseDocument, visit } from 'yaml';
import type { z } from 'zod';

import {
  type ContentError,
  type FieldPath,
  type RecordSource,
  createFieldError,
  createFileError,
  getErrorMessage,
} from './contentError.ts';

const MAX_FILE_SIZE_BYTES = 200_000;

export type ParseResult<Value> =
  | { isValid: true; value: Value; source: RecordSource }
  | { isValid: false; errors: ContentError[] };

export async function readTextFile(file: string, maxSizeBytes: number): Promise<string> {
  const { size } = await stat(file);
  if (size > maxSizeBytes) throw new Error(`${size} bytes exceeds the limit of ${maxSizeBytes}`);
  return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
}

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

/** In `en: Take bus #37`, YAML drops `#37` as a comment, which would truncate the text silently. */
function findTruncatedScalars(document: Document): { offset: number; message: string }[] {
  const findings: { offset: number; message: string }[] = [];
  visit(document, {
    Scalar(_key, { type, comment, range }) {
      if (type !== 'PLAIN' || !comment || !/^\d/.test(comment)) return;
      const message = `"#${comment}" is read as a comment; put the whole value in quotes`;
      findings.push({ offset: range?.[0] ?? 0, message });
    },
  });
  return findings;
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
  const document = parseDocument(text.normalize('NFC').replace(/\r\n?/g, '\n'), {
    schema: 'failsafe',
    customTags: ['null'],
    lineCounter,
    prettyErrors: false,
  });
  const syntaxErrors = [
    ...document.errors.map(({ pos, message }) => ({ offset: pos[0], message })),
    ...findTruncatedScalars(document),
  ].map(({ offset, message }) => ({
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
    return parseYamlText(file, await readTextFile(file, MAX_FILE_SIZE_BYTES), schema);
  } catch (error) {
    const message = `cannot be read as UTF-8 YAML: ${getErrorMessage(error)}`;
    return { isValid: false, errors: [createFileError(file, message)] };
  }
}
