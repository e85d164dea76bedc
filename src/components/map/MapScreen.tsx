import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { findNearbyDestination } from '@/domain/destinations';
import { useApp } from '@/hooks/useApp';
import { useCatalogue } from '@/hooks/useCatalogue';

import { BrowseMap } from './BrowseMap';
import { DirectionsMap } from './DirectionsMap';
import { createPlacePin, createSightPin } from './pins';

interface MapScreenProps {
  /** Without any id, the map shows the nearest destination, or else the last one opened. */
  destinationId?: string;
  /** Shows directions to this sight. */
  sightId?: string;
  /** Shows directions to this place. */
  placeId?: string;
}

export function MapScreen({ destinationId, sightId, placeId }: MapScreenProps): ReactElement {
  const { stores } = useApp();
  const { destinations, sights, places } = useCatalogue();
  const [defaultDestinationId] = useState(() => {
    const { fix } = stores.location.getState();
    const nearbyDestination = fix && findNearbyDestination(destinations.values(), fix);
    return nearbyDestination?.id ?? stores.settings.getState().lastDestinationId;
  });

  if (sightId ?? placeId) {
    const sight = sights.get(sightId ?? '');
    const place = places.get(placeId ?? '');
    const target = sight ? createSightPin(sight) : place && createPlacePin(place);
    const destination = destinations.get((sight ?? place)?.destinationId ?? '');
    if (!target || !destination) return <NotFoundScreen />;
    return <DirectionsMap destination={destination} target={target} />;
  }

  const [firstDestination] = destinations.values();
  const destination = destinationId
    ? destinations.get(destinationId)
    : (destinations.get(defaultDestinationId ?? '') ?? firstDestination);
  if (!destination) return <NotFoundScreen />;
  return <BrowseMap key={destination.id} destination={destination} />;
}
