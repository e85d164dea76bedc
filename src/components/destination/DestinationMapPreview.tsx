import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Destination } from '@ambavi/contract';

import { MapPreview } from '@/components/map/MapPreview';
import { TourRouteLayer } from '@/components/map/TourRouteLayer';
import { getTourStops } from '@/domain/catalogue';
import { getDestinationCenter } from '@/domain/destinations';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useListedTours } from '@/hooks/useListedTours';

/** Shows the middle stops of the first tour; a whole town would be too small to read. */
export function DestinationMapPreview({ destination }: { destination: Destination }): ReactElement {
  const catalogue = useCatalogue();
  const [tour] = useListedTours(destination.id);
  const stops = tour ? getTourStops(catalogue, tour) : [];
  const middleIndex = Math.floor(stops.length / 2);
  const middleStops = stops.slice(Math.max(0, middleIndex - 1), middleIndex + 2);
  return (
    <MapPreview
      destination={destination}
      coordinates={middleStops.length > 0 ? middleStops : [getDestinationCenter(destination)]}
      onPress={() => router.push(`/map?destinationId=${destination.id}`)}
    >
      {tour && <TourRouteLayer tour={tour} />}
    </MapPreview>
  );
}
