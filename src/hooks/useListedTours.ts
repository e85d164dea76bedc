import type { Tour } from '@ambavi/contract';

import { isTourListed } from '@/domain/access';
import { filterByDestination } from '@/domain/catalogue';

import { useOwnedProducts } from './useAccess';
import { useCatalogue } from './useCatalogue';

/** Returns the destination's tours, those with the most stops first. */
export function useListedTours(destinationId: string): Tour[] {
  const ownedProducts = useOwnedProducts();
  return filterByDestination(useCatalogue().tours, destinationId)
    .filter((tour) => isTourListed(tour, ownedProducts))
    .sort(
      (first, second) =>
        second.stopIds.length - first.stopIds.length || first.id.localeCompare(second.id),
    );
}
