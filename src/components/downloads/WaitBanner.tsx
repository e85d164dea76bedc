import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/design-system';
import { getWaitReason } from '@/domain/packsStatus';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

/** Explains what the queued transfers are waiting for, or that they need the app open. */
export function WaitBanner(): ReactElement | null {
  const { t } = useTranslator();
  const connectionType = useAppStore('connection', (connection) => connection.connectionType);
  const wifiOnly = useAppStore('settings', (settings) => settings.wifiOnly);
  const transfersByKey = useAppStore('packTransfers', (transfers) => transfers.byKey);
  const waitReasons = Object.values(transfersByKey)
    .filter((transfer) => transfer.state === 'queued')
    .map((transfer) => getWaitReason({ connectionType, wifiOnly }, transfer.allowsAnyNetwork));
  if (waitReasons.length === 0) return null;
  const waitReason = waitReasons.find(Boolean);
  return (
    <View className="pb-2">
      {waitReason ? (
        <Banner icon="wifi-off" message={t(`downloads.${waitReason}Banner`)} />
      ) : (
        <Banner icon="info" tone="info" message={t('downloads.keepOpen')} />
      )}
    </View>
  );
}
