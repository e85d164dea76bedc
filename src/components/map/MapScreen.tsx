import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { findNearbyDestination } from '@/domain/destinations';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCoarsePosition } from '@/hooks/useCoarsePosition';

import { BrowseMap } from './BrowseMap';
import { DirectionsMap } from './DirectionsMap';
import { createPlacePin, createSightPin } from './pins';

const DESTINATION_CHANGE_DISTANCE_M = 5000;

interface MapScreenProps {
  /** Without any id, the map shows the nearest destination, or else the last one opened. */
  destinationId?: string;
  /** Shows directions to this sight. */
  sightId?: string;
  /** Shows directions to this place. */
  placeId?: string;
}

export function MapScreen({ destinationId, sightId, placeId }: MapScreenProps): ReactElement {
  const { destinations, sights, places } = useCatalogue();
  const lastDestinationId = useAppStore('settings', (settings) => settings.lastDestinationId);
  const position = useCoarsePosition(DESTINATION_CHANGE_DISTANCE_M);

  if (sightId ?? placeId) {
    const sight = sights.get(sightId ?? '');
    const place = places.get(placeId ?? '');
    const target = sight ? createSightPin(sight) : place && createPlacePin(place);
    const destination = destinations.get((sight ?? place)?.destinationId ?? '');
    if (!target || !destination) return <NotFoundScreen />;
    return <DirectionsMap destination={destination} target={target} />;
  }

  const [firstDestination] = destinations.values();
  const nearbyDestination = position && findNearbyDestination(destinations.values(), position);
  const destination = destinationId
    ? destinations.get(destinationId)
    : (nearbyDestination ?? destinations.get(lastDestinationId ?? '') ?? firstDestination);
  if (!destination) return <NotFoundScreen />;
  return <BrowseMap key={destination.id} destination={destination} />;
}
