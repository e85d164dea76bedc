import type MiniSearch from 'minisearch';
import type { SearchOptions } from 'minisearch';

import type { SearchEntry } from './entries';
import type { SearchIndex } from './searchIndex';
import { extractTerms } from './terms';

export const MAX_QUERY_LENGTH = 60;
const MAX_RESULT_COUNT = 40;
const MIN_QUERY_LENGTH = 2;
const MIN_TEXT_PREFIX_LENGTH = 4;
const STOP_WORDS = new Set(extractTerms('a and at in of on the to в и на по და'));
const KIND_BOOSTS = { destination: 4, tour: 1, sight: 1.2, place: 0.9, tip: 1 };

interface SearchPass {
  indexName: 'names' | 'texts';
  /** The pass runs only while there are fewer results than this. */
  maxPriorCount: number;
  options: SearchOptions;
}

const isPrefixTerm = (term: string): boolean => term.length >= MIN_QUERY_LENGTH;

/** From the strictest to the loosest. A pass's results follow those of the passes before it. */
const PASSES: SearchPass[] = [
  {
    indexName: 'names',
    maxPriorCount: 1,
    options: { fields: ['name', 'aliases'], prefix: true },
  },
  { indexName: 'names', maxPriorCount: MAX_RESULT_COUNT, options: { prefix: isPrefixTerm } },
  {
    indexName: 'texts',
    maxPriorCount: MAX_RESULT_COUNT,
    options: { prefix: (term) => term.length >= MIN_TEXT_PREFIX_LENGTH },
  },
  {
    indexName: 'names',
    maxPriorCount: 1,
    options: { prefix: isPrefixTerm, fuzzy: (term) => (term.length >= 4 ? 1 : 0) },
  },
  {
    // Two swapped letters are an edit distance of 2.
    indexName: 'names',
    maxPriorCount: 1,
    options: { prefix: isPrefixTerm, fuzzy: (term) => (term.length >= 6 ? 2 : 0) },
  },
];

export function isSearchableQuery(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

function extractQueryTerms(query: string): string[] {
  const terms = [...new Set(extractTerms(query.slice(0, MAX_QUERY_LENGTH)))];
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return significantTerms.length > 0 ? significantTerms : terms;
}

/** Returns the best entries that match every word of `query` and satisfy `isIncluded`, best first. */
export function searchEntries(
  index: SearchIndex,
  query: string,
  isIncluded: (entry: SearchEntry) => boolean,
): SearchEntry[] {
  if (!isSearchableQuery(query)) return [];
  const terms = extractQueryTerms(query);
  const results = new Set<SearchEntry>();

  function runPass(source: MiniSearch<number>, options: SearchOptions): void {
    const matches = source.search(query, {
      ...options,
      tokenize: () => terms,
      combineWith: 'AND',
      boost: { name: 3, aliases: 1.5 },
      boostDocument: (id: number) => KIND_BOOSTS[index.entries[id]?.kind ?? 'tip'],
    });
    for (const { id } of matches) {
      if (results.size === MAX_RESULT_COUNT) return;
      const entry = index.entries[id as number];
      if (entry && isIncluded(entry)) results.add(entry);
    }
  }

  for (const { indexName, maxPriorCount, options } of PASSES) {
    const source = index[indexName];
    if (source && results.size < maxPriorCount) runPass(source, options);
  }
  return [...results];
}
