import type { ReactElement } from 'react';

import { AppText, Button } from '@/design-system';
import { getRequiredFreeBytes, type PackRef } from '@/domain/packs';
import type { PackStatus } from '@/domain/packsStatus';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

interface PackNextStepProps {
  packRef: PackRef;
  status: PackStatus;
  /** "Download anyway" is always offered on a network that may be Wi-Fi; this adds mobile data. */
  canOverrideCellular?: boolean;
}

/** What the user can do about a transfer that waits for Wi-Fi or has failed. */
export function PackNextStep({
  packRef,
  status,
  canOverrideCellular = false,
}: PackNextStepProps): ReactElement | null {
  const { downloads } = useApp().controllers;
  const { t, formatSize } = useTranslator();
  const freeBytes = useAppStore('packs', (packs) => packs.freeBytes);
  const { waitReason, error, bytesTotal, bytesDone, isInstalled } = status;
  if (waitReason === 'unknownNetwork' || (waitReason === 'cellular' && canOverrideCellular)) {
    return (
      <Button
        label={t('downloads.downloadAnyway')}
        onPress={() => downloads.allowAnyNetwork(packRef)}
      />
    );
  }
  if (!error) return null;
  const missingBytes = getRequiredFreeBytes(bytesTotal, bytesDone) - (freeBytes ?? Infinity);
  const hints = [
    error === 'notEnoughStorage' &&
      missingBytes > 0 &&
      t('downloads.freeUpSpace', { size: formatSize(missingBytes) }),
    isInstalled && t('downloads.stillWorks'),
  ].filter(Boolean);
  return hints.length > 0 ? <AppText variant="caption">{hints.join(' ')}</AppText> : null;
}
