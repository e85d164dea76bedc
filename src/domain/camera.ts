import type { BoundingBox, Coordinate } from '@ambavi/contract';

/** At zoom 0 the Web Mercator world is 256 points wide. */
export interface Camera {
  center: Coordinate;
  zoom: number;
}

export interface Viewport {
  width: number;
  height: number;
}

/** The parts of the viewport, in points, that controls cover. */
export interface ViewportPadding {
  top: number;
  bottom: number;
  horizontal: number;
}

const WORLD_SIZE_PT = 256;
const MAX_FIT_ZOOM = 17;

/** Returns Web Mercator coordinates in [0, 1], from the north-west corner. */
function projectCoordinate({ lat, lng }: Coordinate): { x: number; y: number } {
  return {
    x: (lng + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function unprojectPoint(x: number, y: number): Coordinate {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: x * 360 - 180,
  };
}

/** Returns the camera that shows `target` in the middle of the uncovered part of the viewport. */
export function centerCamera(target: Coordinate, zoom: number, padding: ViewportPadding): Camera {
  const { x, y } = projectCoordinate(target);
  const offsetY = (padding.bottom - padding.top) / 2 / (WORLD_SIZE_PT * 2 ** zoom);
  return { center: unprojectPoint(x, y + offsetY), zoom };
}

/** Returns the closest camera that shows all of the non-empty `coordinates`. */
export function fitCamera(
  coordinates: Coordinate[],
  viewport: Viewport,
  padding: ViewportPadding,
): Camera {
  const points = coordinates.map(projectCoordinate);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  const width = Math.max(1, viewport.width - 2 * padding.horizontal);
  const height = Math.max(1, viewport.height - padding.top - padding.bottom);
  const worldSizePt = Math.min(width / (maxX - minX), height / (maxY - minY));
  const zoom = Math.min(MAX_FIT_ZOOM, Math.log2(worldSizePt / WORLD_SIZE_PT));
  return centerCamera(unprojectPoint((minX + maxX) / 2, (minY + maxY) / 2), zoom, padding);
}

export function getVisibleBoundingBox(camera: Camera, viewport: Viewport): BoundingBox {
  const { x, y } = projectCoordinate(camera.center);
  const worldSizePt = WORLD_SIZE_PT * 2 ** camera.zoom;
  const halfWidth = viewport.width / 2 / worldSizePt;
  const halfHeight = viewport.height / 2 / worldSizePt;
  const southWest = unprojectPoint(x - halfWidth, y + halfHeight);
  const northEast = unprojectPoint(x + halfWidth, y - halfHeight);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** Returns the zoom at which `longitudeDelta` degrees fill `width` points. */
export function getZoomForSpan(longitudeDelta: number, width: number): number {
  return Math.log2((360 * width) / (longitudeDelta * WORLD_SIZE_PT));
}

/** Adds a quarter of the width and height on each side. */
export function widenBoundingBox([west, south, east, north]: BoundingBox): BoundingBox {
  const lngMargin = (east - west) / 4;
  const latMargin = (north - south) / 4;
  return [west - lngMargin, south - latMargin, east + lngMargin, north + latMargin];
}

/** Whether `coordinate` is in the middle half of the uncovered part of the viewport. */
export function isNearCameraCenter(
  coordinate: Coordinate,
  camera: Camera,
  viewport: Viewport,
  padding: ViewportPadding,
): boolean {
  const worldSizePt = WORLD_SIZE_PT * 2 ** camera.zoom;
  const center = projectCoordinate(camera.center);
  const idealCenter = projectCoordinate(centerCamera(coordinate, camera.zoom, padding).center);
  const uncoveredHeight = viewport.height - padding.top - padding.bottom;
  return (
    Math.abs(idealCenter.x - center.x) * worldSizePt <= viewport.width / 4 &&
    Math.abs(idealCenter.y - center.y) * worldSizePt <= uncoveredHeight / 4
  );
}
