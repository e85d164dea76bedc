import type { IllustratedEntry } from '../content/content.ts';
import type { BuiltTrack } from '../media/buildAudio.ts';
import type { BuiltImage } from '../media/buildImages.ts';
import type { BuiltRegion } from '../tiles/buildTileRegion.ts';
import type { TourRoute } from './tourRoutes.ts';

/** The outputs of the build steps, which records and packs refer to. */
export interface BuiltAssets {
  getImages: (entry: IllustratedEntry) => BuiltImage[];
  /** Keyed by tour id. */
  routes: Map<string, TourRoute>;
  /** Keyed by `getTrackKey`. */
  tracks: Map<string, BuiltTrack>;
  /** The tracks that the content asks for and a later stage builds. */
  pendingTrackKeys: Set<string>;
  /** Keyed by destination id; absent until the region is rendered. */
  regions: Map<string, BuiltRegion>;
}
