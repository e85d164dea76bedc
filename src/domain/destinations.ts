import { type Coordinate, type Destination, getDistanceM } from '@ambavi/contract';

/** Further than this from every destination, the user is planning rather than travelling. */
const MAX_NEARBY_DISTANCE_M = 80_000;

export function getDestinationCenter({ centerLat, centerLng }: Destination): Coordinate {
  return { lat: centerLat, lng: centerLng };
}

export function findNearbyDestination(
  destinations: Iterable<Destination>,
  position: Coordinate,
): Destination | undefined {
  return [...destinations]
    .map((destination) => ({
      destination,
      distanceM: getDistanceM(position, getDestinationCenter(destination)),
    }))
    .filter(({ distanceM }) => distanceM <= MAX_NEARBY_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM)[0]?.destination;
}

/** Returns the centre and the two thirds of `points` nearest to it, so that outliers do not set a map's zoom. */
export function findCentralCoordinates(
  destination: Destination,
  points: Coordinate[],
): Coordinate[] {
  const center = getDestinationCenter(destination);
  const nearestFirst = [...points].sort(
    (first, second) => getDistanceM(center, first) - getDistanceM(center, second),
  );
  return [center, ...nearestFirst.slice(0, Math.ceil((points.length * 2) / 3))];
}
