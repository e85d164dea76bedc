import { type BoundingBox, type Coordinate, type Tour, getDistanceM } from '@ambavi/contract';
import { SphericalMercator } from '@mapbox/sphericalmercator';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** What a tile region must cover. */
export interface Coverage {
  bbox: BoundingBox;
  overviewZoom: number;
  sights: Coordinate[];
  routes: { path: Coordinate[]; travelMode: Tour['travelMode'] }[];
}

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 17;
/** A 512 px tile is shown at 256 points. */
const TILE_SIZE_PT = 256;
/** How far from a sight or route the two highest zooms reach. It doubles with each lower zoom. */
const DETAIL_RADIUS_M = 150;
/** Nobody follows a road between towns at street zoom. Its stops still get every zoom. */
const MAX_DRIVE_ROUTE_ZOOM = 14;
const SCREEN_SIZE_PT = { width: 430, height: 932 };
const EQUATOR_LENGTH_M = 40_075_017;

export const mercator = new SphericalMercator({ size: TILE_SIZE_PT });

/** Left, top, right and bottom, in points of the world map at one zoom. */
type Rectangle = [number, number, number, number];

export function formatTile({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

function projectPoint({ lat, lng }: Coordinate, zoom: number): [number, number] {
  return mercator.px([lng, lat], zoom);
}

export function findTile(point: Coordinate, z: number): Tile {
  const [x, y] = projectPoint(point, z);
  return { z, x: Math.floor(x / TILE_SIZE_PT), y: Math.floor(y / TILE_SIZE_PT) };
}

export function projectBoundingBox([west, south, east, north]: BoundingBox, z: number): Rectangle {
  return [...mercator.px([west, north], z), ...mercator.px([east, south], z)];
}

function listTilesInRectangle(rectangle: Rectangle, z: number): Tile[] {
  const [left, top, right, bottom] = rectangle;
  const tiles: Tile[] = [];
  for (let x = Math.floor(left / TILE_SIZE_PT); x * TILE_SIZE_PT <= right; x += 1) {
    for (let y = Math.floor(top / TILE_SIZE_PT); y * TILE_SIZE_PT <= bottom; y += 1) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export function listTilesInBoundingBox(bbox: BoundingBox, z: number): Tile[] {
  return listTilesInRectangle(projectBoundingBox(bbox, z), z);
}

export function countOverviewTiles(bbox: BoundingBox, overviewZoom: number): number {
  return listTilesInBoundingBox(bbox, overviewZoom).length;
}

function listTilesOnScreen([left, top, right, bottom]: Rectangle, z: number): Tile[] {
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  const { width, height } = SCREEN_SIZE_PT;
  return listTilesInRectangle([x - width / 2, y - height / 2, x + width / 2, y + height / 2], z);
}

/** Returns the screen centred on `path`, if the path fits it at this zoom or the one below. */
function listTilesAroundRoute(path: Coordinate[], z: number): Tile[] {
  const lats = path.map(({ lat }) => lat);
  const lngs = path.map(({ lng }) => lng);
  const rectangle = projectBoundingBox(
    [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)],
    z,
  );
  const [left, top, right, bottom] = rectangle;
  const isVisible =
    right - left <= 2 * SCREEN_SIZE_PT.width && bottom - top <= 2 * SCREEN_SIZE_PT.height;
  return isVisible ? listTilesOnScreen(rectangle, z) : [];
}

function listTilesNearPoint(point: Coordinate, z: number): Tile[] {
  const latitudeLengthM = EQUATOR_LENGTH_M * Math.cos((point.lat * Math.PI) / 180);
  const radiusPt =
    (DETAIL_RADIUS_M / latitudeLengthM) * TILE_SIZE_PT * 2 ** Math.max(z, MAX_ZOOM - 1);
  const [x, y] = projectPoint(point, z);
  const getGapPt = (position: number, tileIndex: number): number =>
    Math.max(0, tileIndex * TILE_SIZE_PT - position, position - (tileIndex + 1) * TILE_SIZE_PT);
  return listTilesInRectangle([x - radiusPt, y - radiusPt, x + radiusPt, y + radiusPt], z).filter(
    (tile) => Math.hypot(getGapPt(x, tile.x), getGapPt(y, tile.y)) <= radiusPt,
  );
}

/** Inserts points so that no segment is longer than `spacingM`. */
function densifyPath(path: Coordinate[], spacingM: number): Coordinate[] {
  return path.flatMap((from, index) => {
    const to = path[index + 1] ?? from;
    const stepCount = Math.max(1, Math.ceil(getDistanceM(from, to) / spacingM));
    return Array.from({ length: stepCount }, (_, step) => ({
      lat: from.lat + ((to.lat - from.lat) * step) / stepCount,
      lng: from.lng + ((to.lng - from.lng) * step) / stepCount,
    }));
  });
}

function selectTilesAtZoom({ bbox, overviewZoom, sights, routes }: Coverage, z: number): Tile[] {
  const routePoints = routes
    .filter(({ travelMode }) => travelMode === 'walk' || z <= MAX_DRIVE_ROUTE_ZOOM)
    .flatMap(({ path }) => densifyPath(path, DETAIL_RADIUS_M / 5));
  const overviewTiles =
    z <= overviewZoom
      ? [...listTilesInBoundingBox(bbox, z), ...listTilesOnScreen(projectBoundingBox(bbox, z), z)]
      : [];
  const tiles = [
    ...overviewTiles,
    ...routes.flatMap(({ path }) => listTilesAroundRoute(path, z)),
    ...[...sights, ...routePoints].flatMap((point) => listTilesNearPoint(point, z)),
  ];
  const uniqueTiles = new Map(tiles.map((tile) => [formatTile(tile), tile]));
  return [...uniqueTiles.values()].sort((a, b) => a.x - b.x || a.y - b.y);
}

/** Returns the tiles of a region, ordered by zoom, column and row. */
export function selectTiles(coverage: Coverage): Tile[] {
  const zooms = Array.from({ length: MAX_ZOOM - MIN_ZOOM + 1 }, (_, index) => MIN_ZOOM + index);
  return zooms.flatMap((z) => selectTilesAtZoom(coverage, z));
}
