import type { Destination, LocalizedText, Place, Sight, Tip, Tour } from '@ambavi/contract';

import { isTourListed } from '../access';
import type { Catalogue } from '../catalogue';
import { hasEventEnded } from '../events';

export type SearchEntry =
  | { kind: 'destination'; record: Destination }
  | { kind: 'tour'; record: Tour }
  | { kind: 'sight'; record: Sight }
  | { kind: 'place'; record: Place }
  | { kind: 'tip'; record: Tip };

export function listEntries(catalogue: Catalogue): SearchEntry[] {
  const { destinations, tours, sights, places, tips } = catalogue;
  return [
    ...[...destinations.values()].map((record) => ({ kind: 'destination' as const, record })),
    ...[...tours.values()].map((record) => ({ kind: 'tour' as const, record })),
    ...[...sights.values()].map((record) => ({ kind: 'sight' as const, record })),
    ...[...places.values()].map((record) => ({ kind: 'place' as const, record })),
    ...[...tips.values()].map((record) => ({ kind: 'tip' as const, record })),
  ];
}

export function getEntryKey({ kind, record }: SearchEntry): string {
  return `${kind}:${record.id}`;
}

export function getEntryName({ record }: SearchEntry): LocalizedText {
  return 'title' in record ? record.title : record.name;
}

/** Returns the searchable long text. A sight has none, because a locked stop's description is paid. */
export function getEntryText({ kind, record }: SearchEntry): LocalizedText | undefined {
  if (kind === 'tip') return record.body;
  return kind === 'tour' || kind === 'place' ? record.description : undefined;
}

export function findEntryDestination(
  { kind, record }: SearchEntry,
  catalogue: Catalogue,
): Destination | undefined {
  return kind === 'destination'
    ? undefined
    : catalogue.destinations.get(record.destinationId ?? '');
}

export function isEntryListed(
  { kind, record }: SearchEntry,
  ownedProducts: Record<string, unknown>,
  tbilisiDate: string,
): boolean {
  if (kind === 'tour') return isTourListed(record, ownedProducts);
  return kind !== 'place' || !hasEventEnded(record, tbilisiDate);
}
