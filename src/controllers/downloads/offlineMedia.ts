import type { InstalledPack } from '@/domain/packs';
import type { OfflineMediaState } from '@/store/offlineMediaStore';

import { getMediaPath, getRegionPath } from './packPaths';

/** Where a destination's packs hold different versions of its region, the newest pack's is used. */
export function getOfflineMedia(packs: InstalledPack[]): OfflineMediaState {
  const media: OfflineMediaState = { pathsByUrl: new Map(), tileRegionsByDestinationId: new Map() };
  const oldestFirst = [...packs].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
  for (const { manifest, records } of oldestFirst) {
    for (const file of manifest.files) {
      if (file.fileType !== 'tiles') media.pathsByUrl.set(file.url, getMediaPath(file));
    }
    const { id, tileRegion } = records.destination;
    if (!tileRegion) continue;
    media.tileRegionsByDestinationId.set(id, {
      ...tileRegion,
      tileRegionId: manifest.tileRegionId,
      directoryPath: getRegionPath(manifest.tileRegionId),
    });
  }
  return media;
}
