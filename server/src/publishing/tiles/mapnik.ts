import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { MAP_PALETTE } from './mapColors.ts';

type Callback<Result> = (error: Error | null, result: Result) => void;

interface MapnikImageView {
  encode(format: string, options: { palette: object }, callback: Callback<Buffer>): void;
}

interface MapnikImage {
  view(x: number, y: number, width: number, height: number): MapnikImageView;
}

interface MapnikMap {
  extent: number[];
  bufferSize: number;
  fromString(xml: string, options: { strict: boolean }, callback: Callback<MapnikMap>): void;
  render(
    image: MapnikImage,
    options: { scale: number; buffer_size: number },
    callback: Callback<MapnikImage>,
  ): void;
}

/** The part of `@mapnik/mapnik` in use. The package ships no types. */
interface Mapnik {
  Map: new (width: number, height: number) => MapnikMap;
  Image: new (width: number, height: number) => MapnikImage;
  Palette: new (colors: Buffer, layout: 'rgb') => object;
  register_default_input_plugins(): void;
  register_fonts(directory: string): void;
}

interface RenderRequest {
  style: string;
  /** West, south, east and north in Web Mercator metres. */
  extent: number[];
  widthPx: number;
  heightPx: number;
}

/** A smaller buffer breaks labels at the edges of a metatile. */
export const RENDER_SETTINGS = {
  scale: 2,
  bufferPx: 1024,
  format: 'png8:t=0:z=7',
  palette: MAP_PALETTE,
};

const FONT_PACKAGES = ['@expo-google-fonts/noto-sans', '@expo-google-fonts/noto-sans-georgian'];
const FONT_WEIGHTS = ['500Medium', '600SemiBold'];

const require = createRequire(import.meta.url);
let loadedMapnik: Mapnik | undefined;

/** Loaded on demand, since most runs render nothing and the native library is large. */
function loadMapnik(): Mapnik {
  if (loadedMapnik) return loadedMapnik;
  const mapnik = require('@mapnik/mapnik') as Mapnik;
  mapnik.register_default_input_plugins();
  for (const packageName of FONT_PACKAGES) {
    const packageDirectory = path.dirname(require.resolve(`${packageName}/package.json`));
    for (const weight of FONT_WEIGHTS) mapnik.register_fonts(path.join(packageDirectory, weight));
  }
  loadedMapnik = mapnik;
  return mapnik;
}

export async function renderImage(request: RenderRequest): Promise<MapnikImage> {
  const { style, extent, widthPx, heightPx } = request;
  const { scale, bufferPx } = RENDER_SETTINGS;
  const mapnik = loadMapnik();
  const map = new mapnik.Map(widthPx, heightPx);
  await promisify(map.fromString.bind(map))(style, { strict: true });
  map.extent = extent;
  map.bufferSize = bufferPx;
  const image = new mapnik.Image(widthPx, heightPx);
  return promisify(map.render.bind(map))(image, { scale, buffer_size: bufferPx });
}

export function encodePng(
  image: MapnikImage,
  area: { x: number; y: number; width: number; height: number },
): Promise<Buffer> {
  const view = image.view(area.x, area.y, area.width, area.height);
  const colors = Buffer.from(RENDER_SETTINGS.palette.join('').replaceAll('#', ''), 'hex');
  // A palette caches its lookups without a lock, so concurrent encodings cannot share one.
  const palette = new (loadMapnik().Palette)(colors, 'rgb');
  return promisify(view.encode.bind(view))(RENDER_SETTINGS.format, { palette });
}
