import type MiniSearch from 'minisearch';
import type { SearchOptions } from 'minisearch';

import type { SearchEntry } from './entries';
import type { SearchIndex } from './searchIndex';
import { extractTerms } from './terms';

export const MAX_QUERY_LENGTH = 60;
const MAX_RESULT_COUNT = 40;
const MIN_QUERY_LENGTH = 2;
const NAME_FIELDS = ['name', 'aliases'];
const STOP_WORDS = new Set(extractTerms('and at in of on the to на по და'));
const KIND_BOOSTS = { destination: 4, tour: 1, sight: 1.2, place: 0.9, tip: 1 };

interface SearchPass {
  indexName: 'names' | 'texts';
  /** The pass runs only when the passes before it found nothing. */
  isFallback: boolean;
  options: SearchOptions;
}

/** Strips an English plural or a Russian or Georgian case ending; the rest matches as a prefix. */
function getStem(term: string): string {
  return term.replace(/^(.{4,}?)(?:es|s|[aeiou]+)$/, '$1');
}

/** From the strictest to the loosest. A pass's results follow those of the passes before it. */
const PASSES: SearchPass[] = [
  { indexName: 'names', isFallback: false, options: { fields: NAME_FIELDS } },
  { indexName: 'names', isFallback: false, options: { processTerm: getStem } },
  { indexName: 'texts', isFallback: false, options: { prefix: (term) => term.length >= 4 } },
  { indexName: 'names', isFallback: true, options: { fuzzy: (term) => term.length >= 4 && 1 } },
  // Two swapped letters are an edit distance of 2.
  {
    indexName: 'names',
    isFallback: true,
    options: { fields: NAME_FIELDS, fuzzy: (term) => term.length >= 6 && 2 },
  },
  {
    indexName: 'names',
    isFallback: true,
    options: { fields: NAME_FIELDS, prefix: false, combineWith: 'OR' },
  },
];

export function isSearchableQuery(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

function extractQueryTerms(query: string): string[] {
  const terms = [...new Set(extractTerms(query.slice(0, MAX_QUERY_LENGTH)))];
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term) && !/^[a-z]$/.test(term));
  return significantTerms.length > 0 ? significantTerms : terms;
}

/** Returns the best entries that match `query` and satisfy `isIncluded`, best first. */
export function searchEntries(
  index: SearchIndex,
  query: string,
  isIncluded: (entry: SearchEntry) => boolean,
): SearchEntry[] {
  if (!isSearchableQuery(query)) return [];
  const terms = extractQueryTerms(query);
  const results = new Set<SearchEntry>();
  const getKindBoost = (id: number): number => KIND_BOOSTS[index.entries[id]?.kind ?? 'tip'];

  function runPass(source: MiniSearch<number>, options: SearchOptions): void {
    const matches = source.search(query, {
      tokenize: () => terms,
      prefix: true,
      combineWith: 'AND',
      boost: { name: 3, aliases: 1.5 },
      // The callback runs for every match, and a keyword such as "Tbilisi" matches a third of the entries.
      boostDocument: options.fields === NAME_FIELDS ? getKindBoost : undefined,
      ...options,
    });
    for (const { id } of matches) {
      if (results.size === MAX_RESULT_COUNT) return;
      const entry = index.entries[id as number];
      if (entry && isIncluded(entry)) results.add(entry);
    }
  }

  for (const { indexName, isFallback, options } of PASSES) {
    const source = index[indexName];
    if (source && results.size < (isFallback ? 1 : MAX_RESULT_COUNT)) runPass(source, options);
  }
  return [...results];
}
