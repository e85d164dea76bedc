import type { ReactElement } from 'react';

import { decodePolyline, type Tour } from '@ambavi/contract';

import { MapPreview } from '@/components/map/MapPreview';
import { PinMarker } from '@/components/map/PinMarker';
import { createStopPin } from '@/components/map/pins';
import { RouteLine } from '@/components/map/RouteLine';
import { getTourStops } from '@/domain/catalogue';
import { useCatalogue } from '@/hooks/useCatalogue';

const HEIGHT_PT = 320;

export function TourMapPreview({ tour }: { tour: Tour }): ReactElement | null {
  const catalogue = useCatalogue();
  const destination = catalogue.destinations.get(tour.destinationId);
  if (!destination) return null;
  const path = decodePolyline(tour.polyline);
  const stops = getTourStops(catalogue, tour);
  return (
    <MapPreview destination={destination} coordinates={[...path, ...stops]} height={HEIGHT_PT}>
      <RouteLine path={path} />
      {stops.map((stop, index) => (
        <PinMarker key={stop.id} pin={{ ...createStopPin(stop, index), onPress: undefined }} />
      ))}
    </MapPreview>
  );
}
