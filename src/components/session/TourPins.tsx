import { type ReactElement, useMemo } from 'react';

import type { Tour } from '@ambavi/contract';

import { PinLayer } from '@/components/map/PinLayer';
import { createStopPin } from '@/components/map/pins';
import { usePlacePins } from '@/components/map/usePlacePins';
import { getTourStops } from '@/domain/catalogue';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLoadedSight } from '@/hooks/useLoadedSight';
import { useReachedStopIds } from '@/hooks/useRunningTour';

import { useNextStop } from './useNextStop';

/** The stops, with the playing or else the next one highlighted, and the destination's places. */
export function TourPins({ tour }: { tour: Tour }): ReactElement {
  const catalogue = useCatalogue();
  const reachedIds = useReachedStopIds();
  const nextStop = useNextStop(tour);
  const currentStopId = (useLoadedSight() ?? nextStop)?.id;
  const placePins = usePlacePins(tour.destinationId);
  const pins = useMemo(() => {
    const stopPins = getTourStops(catalogue, tour).map((stop, index) => {
      if (stop.id === currentStopId) return createStopPin(stop, index, 'current');
      return createStopPin(stop, index, reachedIds.includes(stop.id) ? 'reached' : 'stop');
    });
    return [...stopPins, ...placePins];
  }, [catalogue, tour, currentStopId, reachedIds, placePins]);
  return <PinLayer pins={pins} />;
}
