import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import type { Destination } from '@ambavi/contract';

import { MapPreview } from '@/components/map/MapPreview';
import { PinLayer } from '@/components/map/PinLayer';
import { createSightPin } from '@/components/map/pins';
import { filterByDestination } from '@/domain/catalogue';
import { findCentralCoordinates } from '@/domain/destinations';
import { useCatalogue } from '@/hooks/useCatalogue';

export function DestinationMapPreview({ destination }: { destination: Destination }): ReactElement {
  const { sights } = useCatalogue();
  const pins = useMemo(
    () => filterByDestination(sights, destination.id).map(createSightPin),
    [sights, destination.id],
  );
  return (
    <MapPreview
      destination={destination}
      coordinates={findCentralCoordinates(destination, pins)}
      onPress={() => router.push(`/map?destinationId=${destination.id}`)}
    >
      <PinLayer pins={pins} />
    </MapPreview>
  );
}
