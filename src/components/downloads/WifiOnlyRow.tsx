import type { ReactElement } from 'react';

import { Icon, Row, Toggle } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useStorageUsage } from '@/hooks/useStorageUsage';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

/** The "Wi-Fi only" switch, captioned with the used and free storage. */
export function WifiOnlyRow(): ReactElement {
  const { settings } = useApp().stores;
  const { t, formatSize } = useTranslator();
  const isOn = useAppStore('settings', (state) => state.wifiOnly);
  const { usedBytes, freeBytes } = useStorageUsage();
  return (
    <Row
      title={t('downloads.wifiOnly')}
      caption={joinParts(
        t('downloads.used', { size: formatSize(usedBytes) }),
        freeBytes !== null && t('downloads.free', { size: formatSize(freeBytes) }),
      )}
      leading={<Icon name="wifi" color="muted" />}
      actions={
        <Toggle
          label={t('downloads.wifiOnly')}
          isOn={isOn}
          onChange={(wifiOnly) => settings.setState({ wifiOnly })}
        />
      }
    />
  );
}
