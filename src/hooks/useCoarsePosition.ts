import { useEffect, useState } from 'react';

import { type Coordinate, getDistanceM } from '@ambavi/contract';

import { useApp } from './useApp';
import { usePositionSampling } from './usePositionSampling';

/** Returns the user's position, and re-renders only once they have moved `thresholdM` from it. */
export function useCoarsePosition(thresholdM: number): Coordinate | null {
  const locationStore = useApp().stores.location;
  const [position, setPosition] = useState<Coordinate | null>(locationStore.getState().fix);
  usePositionSampling();
  useEffect(
    () =>
      locationStore.subscribe(({ fix }) => {
        if (!fix || !position || getDistanceM(fix, position) >= thresholdM) setPosition(fix);
      }),
    [locationStore, position, thresholdM],
  );
  return position;
}
