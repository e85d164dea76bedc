import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';
import { dismissCorruptionIssues, flushStores } from '@/store/storageRecovery';

export function StorageIssueBanner(): ReactElement | null {
  const { stores, controllers } = useApp();
  const { t } = useTranslator();
  const issue = useAppStore('storageIssues', (issues) => Object.values(issues).find(Boolean));
  if (!issue) return null;

  function retryWrites(): void {
    void flushStores(stores);
    // A sync repeats a failed write of the catalogue file.
    void controllers.catalogue.sync();
  }

  const actions = {
    writeFailed: { label: t('common.retry'), onPress: retryWrites },
    corrupt: { label: t('common.close'), onPress: () => dismissCorruptionIssues(stores) },
    newerVersion: undefined,
    readFailed: undefined,
  };
  return (
    <View className="px-2.5 py-2">
      <Banner
        icon="alert-triangle"
        tone="error"
        message={t(`storage.${issue}`)}
        action={actions[issue]}
      />
    </View>
  );
}
