import type { ReactElement } from 'react';

import { decodePolyline, type Tour } from '@ambavi/contract';

import { MapPreview } from '@/components/map/MapPreview';
import { TourRouteLayer } from '@/components/map/TourRouteLayer';
import { useCatalogue } from '@/hooks/useCatalogue';

const HEIGHT_PT = 340;

export function TourMapPreview({ tour }: { tour: Tour }): ReactElement | null {
  const destination = useCatalogue().destinations.get(tour.destinationId);
  if (!destination) return null;
  return (
    <MapPreview
      destination={destination}
      coordinates={decodePolyline(tour.polyline)}
      height={HEIGHT_PT}
    >
      <TourRouteLayer tour={tour} />
    </MapPreview>
  );
}
