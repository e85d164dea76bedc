import { type Coordinate, decodePolyline, getDistanceM } from '@ambavi/contract';

/** Smaller than the smallest trigger radius, so that no speed can skip a stop. */
const WALK_STEP_M = 5;
const MAX_STOP_OFFSET_M = 20;

/** Returns the points of `path` with more in between, at most `WALK_STEP_M` apart. */
function subdividePath(path: Coordinate[]): Coordinate[] {
  return path.flatMap((to, index) => {
    const from = path[index - 1] ?? to;
    const stepCount = Math.max(1, Math.ceil(getDistanceM(from, to) / WALK_STEP_M));
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      const fraction = (stepIndex + 1) / stepCount;
      return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lng: from.lng + (to.lng - from.lng) * fraction,
      };
    });
  });
}

function findNearestIndex(path: Coordinate[], target: Coordinate): number {
  const distancesM = path.map((point) => getDistanceM(point, target));
  return distancesM.indexOf(
    distancesM.reduce((nearestM, distanceM) => Math.min(nearestM, distanceM)),
  );
}

/** Follows `polyline`, and steps aside to each stop that lies off it, as a visitor does. */
export function createWalkPath(polyline: string, stops: Coordinate[]): Coordinate[] {
  const path = subdividePath(decodePolyline(polyline));
  for (const stop of stops) {
    const nearestIndex = findNearestIndex(path, stop);
    const nearest = path[nearestIndex];
    if (nearest && getDistanceM(nearest, stop) > MAX_STOP_OFFSET_M) {
      path.splice(nearestIndex, 1, ...subdividePath([nearest, stop, nearest]));
    }
  }
  return path;
}
