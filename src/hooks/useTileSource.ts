import { type Destination, getTileUrlTemplate } from '@ambavi/contract';

import type { TileSource } from '@/services/map';

import { useApp } from './useApp';
import { useAppStore } from './useAppStore';

interface TileSourceInfo {
  tileSource: TileSource;
  /** Changes whenever the map must be remounted. */
  sourceKey: string;
  /** Whose map is drawn; `null` for the platform's, which shows its own attribution. */
  attribution: 'schematic' | 'openStreetMap' | null;
}

function getAttribution({ isSchematic }: { isSchematic: boolean }): TileSourceInfo['attribution'] {
  return isSchematic ? 'schematic' : 'openStreetMap';
}

/** Prefers the destination's installed region, unless `preferOnline` is set. */
export function useTileSource(destination: Destination, preferOnline: boolean): TileSourceInfo {
  const { api, services } = useApp();
  const installedRegion = useAppStore('offlineMedia', (state) =>
    state.tileRegionsByDestinationId.get(destination.id),
  );
  if (installedRegion && !preferOnline) {
    const { tileRegionId, directoryPath, minZoom, maxZoom } = installedRegion;
    const urlTemplate = api.resolveUrl(getTileUrlTemplate(tileRegionId));
    return {
      tileSource: { kind: 'local', directoryPath, minZoom, maxZoom, urlTemplate },
      sourceKey: `local:${tileRegionId}`,
      attribution: getAttribution(installedRegion),
    };
  }
  const { tileRegion, tileRegionId } = destination;
  const urlTemplate = tileRegion && api.resolveUrl(getTileUrlTemplate(tileRegionId));
  return {
    tileSource: { kind: 'online', urlTemplate },
    sourceKey: `online:${urlTemplate}`,
    attribution:
      tileRegion && services.map.usesRegionTilesOnline ? getAttribution(tileRegion) : null,
  };
}
