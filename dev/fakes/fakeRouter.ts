import {
  type Coordinate,
  encodePolyline,
  estimateWalkingDurationS,
  getPathLengthM,
  type RouteResponse,
} from '@ambavi/contract';

function parseCoordinate(text: string | null): Coordinate {
  const [lat = NaN, lng = NaN] = (text ?? '').split(',').map(Number);
  return { lat, lng };
}

/** Returns a route of fixed shape for a `/route` query: along the meridian, then along the parallel. */
export function createFixedRoute(query: URLSearchParams): RouteResponse {
  const from = parseCoordinate(query.get('from'));
  const to = parseCoordinate(query.get('to'));
  const path = [from, { lat: to.lat, lng: from.lng }, to];
  const distanceM = Math.round(getPathLengthM(path));
  return {
    distanceM,
    durationS: Math.round(estimateWalkingDurationS(distanceM)),
    polyline: encodePolyline(path),
  };
}
