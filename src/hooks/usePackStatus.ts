import { findPackSummary, getPackKey, type PackRef } from '@/domain/packs';
import { getPackStatus, type PackStatus } from '@/domain/packsStatus';

import { useAppStore } from './useAppStore';

export function usePackStatus(ref: PackRef): PackStatus {
  const key = getPackKey(ref);
  return getPackStatus({
    summary: useAppStore('catalogue', ({ catalogue }) => findPackSummary(catalogue, ref)),
    installed: useAppStore('packs', (packs) => packs.installedByKey[key]),
    transfer: useAppStore('packTransfers', (transfers) => transfers.byKey[key]),
    activeBytesDone: useAppStore('packs', ({ activeTransfer }) =>
      activeTransfer?.key === key ? activeTransfer.bytesDone : null,
    ),
    policy: {
      connectionType: useAppStore('connection', (connection) => connection.connectionType),
      wifiOnly: useAppStore('settings', (settings) => settings.wifiOnly),
    },
  });
}
