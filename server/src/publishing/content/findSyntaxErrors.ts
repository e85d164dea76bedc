import { type Document, type Scalar, visit } from 'yaml';

interface YamlSyntaxError {
  offset: number;
  message: string;
}

/** Matches what follows `#` in `bus #37`, `bus # 37` and `#Tbilisi`, but not in `# optional`. */
const AMBIGUOUS_COMMENT_PATTERN = /^(?:\S| +\d)/;

/** The parser's messages for these errors describe a later symptom, not the cause. */
const ROOT_CAUSES = [
  { pattern: /^ *\t/m, message: 'is indented with a tab; use spaces' },
  { pattern: /^```/m, message: 'is a Markdown code fence; remove the line' },
];

/** Returns the part of an unquoted value that YAML takes as syntax and drops without an error. */
function describeDroppedText({ type, comment, anchor, tag }: Scalar): string | null {
  if (type !== 'PLAIN') return null;
  if (anchor) return `"&${anchor}" is read as an anchor`;
  if (tag) return `"${tag}" is read as a tag`;
  const isAmbiguous = comment && AMBIGUOUS_COMMENT_PATTERN.test(comment);
  return isAmbiguous ? `"#${comment}" is read as a comment` : null;
}

function findMisreadValues(document: Document): YamlSyntaxError[] {
  const errors: YamlSyntaxError[] = [];
  function addError(offset: number | undefined, cause: string): void {
    errors.push({ offset: offset ?? 0, message: `${cause}; put the whole value in quotes` });
  }
  visit(document, {
    Scalar(_key, scalar) {
      const cause = describeDroppedText(scalar);
      if (cause) addError(scalar.range?.[0], cause);
    },
    Alias(_key, alias) {
      if (alias.resolve(document)) return;
      addError(alias.range?.[0], `"*${alias.source}" is read as an alias`);
    },
  });
  return errors;
}

/** Returns the errors of `document`, which was parsed from `text`. */
export function findSyntaxErrors(document: Document, text: string): YamlSyntaxError[] {
  if (document.errors.length === 0) return findMisreadValues(document);
  const rootCauses = ROOT_CAUSES.map(({ pattern, message }) => ({
    offset: text.search(pattern),
    message,
  })).filter(({ offset }) => offset >= 0);
  if (rootCauses.length > 0) return rootCauses;
  return document.errors.map(({ pos, message }) => ({ offset: pos[0], message }));
}
