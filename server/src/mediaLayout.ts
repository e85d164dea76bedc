import path from 'node:path';

export interface MediaLayout {
  /** `<md5>.<extension>`, served at `/media/`. */
  filesDirectory: string;
  /** `<tileRegionId>/<z>/<x>/<y>.png`, served at `/tiles/`. */
  tilesDirectory: string;
  /** The route graphs. Never served. */
  routingDirectory: string;
  /** The publisher's intermediate results. Never served. */
  cacheDirectory: string;
}

export function getMediaLayout(mediaDirectory: string): MediaLayout {
  return {
    filesDirectory: path.join(mediaDirectory, 'files'),
    tilesDirectory: path.join(mediaDirectory, 'tiles'),
    routingDirectory: path.join(mediaDirectory, 'routing'),
    cacheDirectory: path.join(mediaDirectory, 'cache'),
  };
}
