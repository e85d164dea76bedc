import MiniSearch from 'minisearch';

import type { LocalizedText } from '@ambavi/contract';

import type { Catalogue } from '../catalogue';
import {
  findEntryDestination,
  getEntryName,
  getEntryText,
  listEntries,
  type SearchEntry,
} from './entries';
import { extractTerms } from './terms';

/** Each chunk is indexed in a task of its own, and is sized to take less than a frame. */
const NAME_CHUNK_SIZE = 25;
const TEXT_CHUNK_SIZE = 3;

/** A document's id is its entry's position in `entries`. */
export interface SearchIndex {
  entries: SearchEntry[];
  /** Fields `name`, `aliases` and `keywords`. */
  names: MiniSearch<number>;
  /** Field `text`; `null` until it is built. */
  texts: MiniSearch<number> | null;
}

type FieldReaders = Record<string, (entry: SearchEntry) => string>;

function joinTranslations(text: LocalizedText | undefined): string {
  return text ? Object.values(text).join(' ') : '';
}

async function indexFields(
  entries: Map<number, SearchEntry>,
  readers: FieldReaders,
  chunkSize: number,
): Promise<MiniSearch<number>> {
  const index = new MiniSearch<number>({
    fields: Object.keys(readers),
    extractField(id, field) {
      const entry = entries.get(id);
      return field === 'id' ? id : entry && readers[field]?.(entry);
    },
    tokenize: extractTerms,
    processTerm: (term) => term,
  });
  await index.addAllAsync([...entries.keys()], { chunkSize });
  return index;
}

/** Indexes names, aliases, destinations and type labels, in every language. */
export async function indexNames(
  catalogue: Catalogue,
  getTypeLabels: (entry: SearchEntry) => string[],
): Promise<SearchIndex> {
  const entries = listEntries(catalogue);
  const readers: FieldReaders = {
    name: (entry) => joinTranslations(getEntryName(entry)),
    aliases: (entry) => (entry.kind === 'sight' ? entry.record.aliases.join(' ') : ''),
    keywords: (entry) =>
      [
        joinTranslations(findEntryDestination(entry, catalogue)?.name),
        ...getTypeLabels(entry),
      ].join(' '),
  };
  const names = await indexFields(new Map(entries.entries()), readers, NAME_CHUNK_SIZE);
  return { entries, names, texts: null };
}

/** Adds the long texts. It is a second step, so that names can be searched while it runs. */
export async function indexTexts(index: SearchIndex): Promise<SearchIndex> {
  const entries = new Map([...index.entries.entries()].filter(([, entry]) => getEntryText(entry)));
  const readers: FieldReaders = { text: (entry) => joinTranslations(getEntryText(entry)) };
  return { ...index, texts: await indexFields(entries, readers, TEXT_CHUNK_SIZE) };
}
