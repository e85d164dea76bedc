import polylineCodec from '@mapbox/polyline';

export interface Coordinate {
  lat: number;
  lng: number;
}

/** West, south, east, north. */
export type BoundingBox = [number, number, number, number];

const EARTH_RADIUS_M = 6_371_000;
export const WALKING_SPEED_MPS = 1.3;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getPathLengthM(path: Coordinate[]): number {
  return path.reduce((sum, point, index) => sum + getDistanceM(path[index - 1] ?? point, point), 0);
}

/** Returns the initial bearing, clockwise from north, in [0, 360). */
export function getBearingDegrees(from: Coordinate, to: Coordinate): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLng = toRadians(to.lng - from.lng);
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

export function isInsideBoundingBox({ lat, lng }: Coordinate, bbox: BoundingBox): boolean {
  const [west, south, east, north] = bbox;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** Returns the walking time for a distance that has no routed duration. */
export function estimateWalkingDurationS(distanceM: number): number {
  return distanceM / WALKING_SPEED_MPS;
}

export function roundUpToMinutes(durationS: number): number {
  return Math.ceil(durationS / 60);
}

export function encodePolyline(path: Coordinate[]): string {
  return polylineCodec.encode(path.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string, precision = 5): Coordinate[] {
  return polylineCodec.decode(polyline, precision).map(([lat, lng]) => ({ lat, lng }));
}
