import type { ReactElement } from 'react';

import { decodePolyline, type Tour } from '@ambavi/contract';

import { getTourStops } from '@/domain/catalogue';
import { useCatalogue } from '@/hooks/useCatalogue';

import { PinMarker } from './PinMarker';
import { createStopPin } from './pins';
import { RouteLine } from './RouteLine';

/** A tour's line and numbered stops, for a preview. */
export function TourRouteLayer({ tour }: { tour: Tour }): ReactElement {
  const stops = getTourStops(useCatalogue(), tour);
  return (
    <>
      <RouteLine path={decodePolyline(tour.polyline)} />
      {stops.map((stop, index) => (
        <PinMarker key={stop.id} pin={{ ...createStopPin(stop, index), onPress: undefined }} />
      ))}
    </>
  );
}
