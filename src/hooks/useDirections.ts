import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type Coordinate, getDistanceM, MAX_ROUTE_DISTANCE_M } from '@ambavi/contract';

import { createDirections, type Directions } from '@/domain/directions';

import { useApp } from './useApp';
import { useIsOnline } from './useIsOnline';

/** Returns the straight line at once, and the server's walking route when that arrives. */
export function useDirections(from: Coordinate | null, to: Coordinate): Directions | null {
  const { api } = useApp();
  const canRequest = useIsOnline() && from && getDistanceM(from, to) <= MAX_ROUTE_DISTANCE_M;
  const { data: route } = useQuery({
    queryKey: ['route', from?.lat, from?.lng, to.lat, to.lng],
    queryFn: canRequest ? () => api.getRoute(from, to) : skipToken,
  });
  return useMemo(() => from && createDirections(from, to, route), [from, to, route]);
}
