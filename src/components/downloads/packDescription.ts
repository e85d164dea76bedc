import type { CatalogueImage } from '@ambavi/contract';

import type { IconName } from '@/design-system';
import type { ColorName } from '@/design-system/tokens';
import type { Catalogue } from '@/domain/catalogue';
import type { PackRef } from '@/domain/packs';
import { getProgressPercent, type PackStatus } from '@/domain/packsStatus';
import type { MessageKey, Translator } from '@/i18n/translator';

export interface StateAppearance {
  messageKey: MessageKey;
  icon: IconName;
  color: ColorName;
}

export function getStateAppearance({ state, error, waitReason }: PackStatus): StateAppearance {
  switch (state) {
    case 'none':
      return { messageKey: 'downloads.notPublished', icon: 'clock', color: 'muted' };
    case 'queued':
      if (waitReason === null)
        return { messageKey: 'downloads.queued', icon: 'clock', color: 'muted' };
      return {
        messageKey:
          waitReason === 'offline' ? 'downloads.waitingForConnection' : 'downloads.waitingForWifi',
        icon: 'wifi-off',
        color: 'warning',
      };
    case 'downloading':
      return { messageKey: 'downloads.downloading', icon: 'download', color: 'body' };
    case 'paused':
      return { messageKey: 'downloads.paused', icon: 'pause-circle', color: 'muted' };
    case 'failed':
      return {
        messageKey: `downloads.${error ?? 'downloadFailed'}`,
        icon: 'alert-circle',
        color: 'error',
      };
    case 'outdated':
      return { messageKey: 'downloads.updateAvailable', icon: 'refresh-cw', color: 'warning' };
    case 'done':
      return { messageKey: 'downloads.ready', icon: 'check-circle', color: 'accent' };
  }
}

export function hasProgress({ state }: PackStatus): boolean {
  return state === 'queued' || state === 'downloading' || state === 'paused';
}

/** Returns "40% of 12 MB" during a transfer, else the size; `null` when the size is unknown. */
export function formatPackSize(status: PackStatus, { t, formatSize }: Translator): string | null {
  if (status.bytesTotal === 0) return null;
  const size = formatSize(status.bytesTotal);
  if (!hasProgress(status)) return size;
  return t('downloads.progress', { percent: getProgressPercent(status), size });
}

/** A transfer can outlive its record, so the name falls back to the id. */
export function getPackOwner(
  catalogue: Catalogue,
  { packType, ownerId }: PackRef,
  { t, localize }: Translator,
): { name: string; images: CatalogueImage[] } {
  const tour = packType === 'tour' ? catalogue.tours.get(ownerId) : undefined;
  if (tour) return { name: localize(tour.title), images: tour.images };
  const destination = packType === 'guide' ? catalogue.destinations.get(ownerId) : undefined;
  if (!destination) return { name: ownerId, images: [] };
  return {
    name: t('downloads.guideName', { name: localize(destination.name) }),
    images: destination.images,
  };
}
