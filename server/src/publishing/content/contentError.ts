export type FieldPath = readonly PropertyKey[];

export interface ContentError {
  file: string;
  /** `null` when the error concerns the whole file. */
  line: number | null;
  /** For example `photos[0].author`; `null` when the error concerns no single field. */
  field: string | null;
  message: string;
}

/** The file that a record was read from. */
export interface RecordSource {
  file: string;
  /** Returns the line of the field, or of its nearest ancestor when the field is absent. */
  getLine: (fieldPath: FieldPath) => number;
}

export function formatFieldPath(fieldPath: FieldPath): string {
  return fieldPath
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');
}

export function createFieldError(
  source: RecordSource,
  fieldPath: FieldPath,
  message: string,
): ContentError {
  const field = formatFieldPath(fieldPath) || null;
  return { file: source.file, line: source.getLine(fieldPath), field, message };
}

export function createFileError(file: string, message: string): ContentError {
  return { file, line: null, field: null, message };
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function formatContentError({ file, line, field, message }: ContentError): string {
  return [line === null ? file : `${file}:${line}`, field, message].filter(Boolean).join(': ');
}

export class InvalidContentError extends Error {
  readonly errors: ContentError[];

  constructor(errors: ContentError[]) {
    const summary = `${errors.length} content ${errors.length === 1 ? 'error' : 'errors'}`;
    super([...errors.map(formatContentError), summary].join('\n'));
    this.name = 'InvalidContentError';
    this.errors = errors;
  }
}
