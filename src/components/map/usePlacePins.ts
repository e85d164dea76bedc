import { useMemo } from 'react';

import { filterByDestination } from '@/domain/catalogue';
import { useCatalogue } from '@/hooks/useCatalogue';

import { createPlacePin, type Pin } from './pins';

/** Events have no pin: on all but a few days of the year there is nothing at their location. */
export function usePlacePins(destinationId: string): Pin[] {
  const { places } = useCatalogue();
  return useMemo(
    () =>
      filterByDestination(places, destinationId)
        .filter((place) => place.category !== 'event')
        .map(createPlacePin),
    [places, destinationId],
  );
}
