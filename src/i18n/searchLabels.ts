import { LANGUAGES } from '@ambavi/contract';

import type { SearchEntry } from '@/domain/search/entries';

import { type MessageKey, translators } from './translator';

const labelsByKey = new Map<MessageKey, string[]>();

function getTypeLabelKey({ kind, record }: SearchEntry): MessageKey {
  if (kind === 'sight') return `sightTypes.${record.sightType}`;
  if (kind === 'place') return `places.${record.category}`;
  if (kind === 'tip') return `tipCategories.${record.category}`;
  return `search.${kind}`;
}

/** Returns what the entry is, such as "Museum", in every language. */
export function getTypeLabels(entry: SearchEntry): string[] {
  const key = getTypeLabelKey(entry);
  const labels = labelsByKey.get(key) ?? LANGUAGES.map((lang) => translators[lang].t(key));
  labelsByKey.set(key, labels);
  return labels;
}
