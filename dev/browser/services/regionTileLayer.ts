import { type Coords, DomUtil, type DoneCallback, GridLayer, Util } from 'leaflet';

import type { FileService } from '@/services/files';
import type { TileSource } from '@/services/map';

export interface TileAccess {
  files: FileService;
  canReachNetwork: () => boolean;
}

/** react-native-maps looks no further down for a tile to scale up. */
const MAX_UPSCALE_ZOOM_LEVELS = 3;
const TILE_SIZE_PT = 256;

async function loadImage(url: string): Promise<HTMLImageElement | null> {
  const image = new Image();
  image.alt = '';
  image.src = url;
  return new Promise((resolve) => {
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
  });
}

/** Draws a region's tiles, and the matching part of a lower zoom's tile where one is missing. */
export class RegionTileLayer extends GridLayer {
  constructor(
    private readonly source: TileSource,
    private readonly access: TileAccess,
  ) {
    super({
      tileSize: TILE_SIZE_PT,
      maxNativeZoom: source.kind === 'local' ? source.maxZoom : undefined,
    });
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const tile = DomUtil.create('div');
    tile.dataset.tileSource = this.source.kind;
    // The clip reaches past the edge, because fractional zooms otherwise show seams.
    tile.style.clipPath = 'inset(-0.5px)';
    void this.fillTile(tile, coords).then(() => done(undefined, tile));
    return tile;
  }

  private async fillTile(tile: HTMLElement, { x, y, z }: Coords): Promise<void> {
    for (let levelCount = 0; levelCount <= Math.min(z, MAX_UPSCALE_ZOOM_LEVELS); levelCount += 1) {
      const scale = 2 ** levelCount;
      const url = await this.findTileUrl(
        Math.floor(x / scale),
        Math.floor(y / scale),
        z - levelCount,
      );
      const image = url && (await loadImage(url));
      if (!image) continue;
      Object.assign(image.style, {
        position: 'absolute',
        maxWidth: 'none',
        width: `${TILE_SIZE_PT * scale + 0.5}px`,
        height: `${TILE_SIZE_PT * scale + 0.5}px`,
        left: `${-(x % scale) * TILE_SIZE_PT}px`,
        top: `${-(y % scale) * TILE_SIZE_PT}px`,
      });
      tile.append(image);
      return;
    }
  }

  private async findTileUrl(x: number, y: number, z: number): Promise<string | null> {
    const { files, canReachNetwork } = this.access;
    if (this.source.kind === 'online') {
      const { urlTemplate } = this.source;
      return urlTemplate && canReachNetwork() ? Util.template(urlTemplate, { x, y, z }) : null;
    }
    const path = `${this.source.directoryPath}/${z}/${x}/${y}`;
    return (await files.getSizeBytes(path)) === null ? null : files.getUri(path);
  }
}
