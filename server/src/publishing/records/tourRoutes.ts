import {
  type Coordinate,
  type Tour,
  decodePolyline,
  estimateWalkingDurationS,
  getPathLengthM,
} from '@ambavi/contract';

import type { Router } from '../../routing/router.ts';
import { type Content, type TourEntry, listWaypointLegs } from '../content/content.ts';

export interface TourRoute {
  path: Coordinate[];
  travelMode: Tour['travelMode'];
  legs: Tour['legs'];
}

type Leg = Tour['legs'][number] & { path: Coordinate[] };

/** 45 km/h, for regional roads through villages. */
const DRIVING_SPEED_MPS = 12.5;
/** A routed leg this much longer than the editor's means that the graph lacks a passage. */
const MAX_DETOUR_RATIO = 1.5;
/** So does a route that ends this far from its stops, as along a promenade that the graph omits. */
const MAX_ACCESS_DISTANCE_M = 100;

function estimateLeg(path: Coordinate[], travelMode: Tour['travelMode']): Leg {
  const distanceM = getPathLengthM(path);
  const durationS =
    travelMode === 'walk' ? estimateWalkingDurationS(distanceM) : distanceM / DRIVING_SPEED_MPS;
  return { path, distanceM, durationS };
}

async function buildLeg(
  waypointPath: Coordinate[],
  travelMode: Tour['travelMode'],
  router: Router | null,
): Promise<Leg> {
  const waypointLeg = estimateLeg(waypointPath, travelMode);
  const [from, to] = [waypointPath[0], waypointPath.at(-1)];
  const result = from && to && (await router?.findRoute(from, to, travelMode));
  if (!from || !to || result?.status !== 'found') return waypointLeg;

  // The graph's line ends on the nearest street, so both ends are extended to the stops.
  const { polyline, distanceM, durationS } = result.route;
  const path = [from, ...decodePolyline(polyline), to];
  const accessDistanceM = Math.max(0, getPathLengthM(path) - distanceM);
  const routedLeg = {
    path,
    distanceM: distanceM + accessDistanceM,
    durationS: durationS + estimateWalkingDurationS(accessDistanceM),
  };
  const hasWaypoints = waypointPath.length > 2;
  const isDetour = routedLeg.distanceM > waypointLeg.distanceM * MAX_DETOUR_RATIO;
  const missesStops = accessDistanceM > MAX_ACCESS_DISTANCE_M;
  return missesStops || (hasWaypoints && isDetour) ? waypointLeg : routedLeg;
}

/** Routes each leg on the graph where it has a route, and along the waypoints elsewhere. */
export async function buildTourRoute(
  tour: TourEntry,
  content: Content,
  router: Router | null,
): Promise<TourRoute> {
  const legs: Leg[] = [];
  for (const waypointPath of listWaypointLegs(tour, content)) {
    legs.push(await buildLeg(waypointPath, tour.travelMode, router));
  }
  return {
    path: legs.flatMap(({ path }, index) => (index === 0 ? path : path.slice(1))),
    travelMode: tour.travelMode,
    legs: legs.map(({ distanceM, durationS }) => ({
      distanceM: Math.round(distanceM),
      durationS: Math.round(durationS),
    })),
  };
}
