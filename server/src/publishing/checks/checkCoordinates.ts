import { type BoundingBox, type Coordinate, isInsideBoundingBox } from '@ambavi/contract';

import type { Content, DestinationEntry } from '../content/content.ts';
import {
  type ContentError,
  type FieldPath,
  type RecordSource,
  createFieldError,
} from '../content/contentError.ts';
import { countOverviewTiles } from '../tiles/selectTiles.ts';

export const GEORGIA_BBOX: BoundingBox = [39.8, 40.9, 46.9, 43.7];
const MAX_OVERVIEW_TILE_COUNT = 1000;

interface LocatedField {
  source: RecordSource;
  fieldPath: FieldPath;
  point: Coordinate;
}

function checkPoint({ source, fieldPath, point }: LocatedField, bbox: BoundingBox): ContentError[] {
  if (isInsideBoundingBox(point, bbox)) return [];
  const cause = isInsideBoundingBox({ lat: point.lng, lng: point.lat }, bbox)
    ? 'latitude and longitude are swapped'
    : `outside the destination's bbox [${bbox.join(', ')}]`;
  return [createFieldError(source, fieldPath, `lat ${point.lat}, lng ${point.lng}: ${cause}`)];
}

function listLocatedFields(destination: DestinationEntry, content: Content): LocatedField[] {
  const points = [...content.sights, ...content.places]
    .filter(({ destinationId }) => destinationId === destination.id)
    .map(({ source, lat, lng }) => ({ source, fieldPath: ['lat'], point: { lat, lng } }));
  const waypoints = content.tours
    .filter(({ destinationId }) => destinationId === destination.id)
    .flatMap(({ source, waypoints }) =>
      [...waypoints].flatMap(([stopId, path]) =>
        path.map((point, index) => ({ source, fieldPath: ['waypoints', stopId, index], point })),
      ),
    );
  const center = { source: destination.source, fieldPath: ['center'], point: destination.center };
  return [center, ...points, ...waypoints];
}

function findBoundingBoxError({ bbox, overviewZoom }: DestinationEntry): string | null {
  const [west, south, east, north] = bbox;
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  if (!corners.every((corner) => isInsideBoundingBox(corner, GEORGIA_BBOX))) {
    return `[${bbox.join(', ')}] is outside Georgia; expected [west, south, east, north]`;
  }
  const tileCount = countOverviewTiles(bbox, overviewZoom);
  return tileCount > MAX_OVERVIEW_TILE_COUNT
    ? `needs ${tileCount} tiles at overviewZoom ${overviewZoom}, over the limit of ${MAX_OVERVIEW_TILE_COUNT}; shrink bbox or lower overviewZoom`
    : null;
}

export function checkCoordinates(content: Content): ContentError[] {
  return content.destinations.flatMap((destination) => {
    const message = findBoundingBoxError(destination);
    if (message) return [createFieldError(destination.source, ['bbox'], message)];
    return listLocatedFields(destination, content).flatMap((field) =>
      checkPoint(field, destination.bbox),
    );
  });
}
