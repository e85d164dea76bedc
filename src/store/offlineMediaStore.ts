import { createStore, type StoreApi } from 'zustand/vanilla';

export interface InstalledTileRegion {
  tileRegionId: string;
  /** A `FileService` path. */
  directoryPath: string;
  isSchematic: boolean;
  minZoom: number;
  maxZoom: number;
}

/** What the installed packs provide. Derived from them at launch and after each change. */
export interface OfflineMediaState {
  /** `FileService` paths, keyed by the relative URL that a record holds. */
  pathsByUrl: Map<string, string>;
  tileRegionsByDestinationId: Map<string, InstalledTileRegion>;
}

export function createOfflineMediaStore(): StoreApi<OfflineMediaState> {
  return createStore<OfflineMediaState>(() => ({
    pathsByUrl: new Map(),
    tileRegionsByDestinationId: new Map(),
  }));
}
