import {
  type Coordinate,
  decodePolyline,
  estimateWalkingDurationS,
  getDistanceM,
  roundUpToMinutes,
  type RouteResponse,
} from '@ambavi/contract';

const MAX_WALKING_DISTANCE_M = 3000;

export interface Directions {
  distanceM: number;
  durationMin: number;
  path: Coordinate[];
  /** A straight line, because no route was available. */
  isApproximate: boolean;
  isTooFarToWalk: boolean;
}

export function createDirections(
  from: Coordinate,
  to: Coordinate,
  route: RouteResponse | undefined,
): Directions {
  const distanceM = route?.distanceM ?? getDistanceM(from, to);
  return {
    distanceM,
    durationMin: roundUpToMinutes(route?.durationS ?? estimateWalkingDurationS(distanceM)),
    path: route ? decodePolyline(route.polyline) : [from, to],
    isApproximate: !route,
    isTooFarToWalk: distanceM > MAX_WALKING_DISTANCE_M,
  };
}
