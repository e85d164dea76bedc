import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Skeleton } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslator } from '@/hooks/useTranslator';

/** What a screen shows while there is no destination: loading, offline, or nothing published. */
export function CatalogueStatus(): ReactElement {
  const { catalogue } = useApp().controllers;
  const { t } = useTranslator();
  const isLoaded = useAppStore('catalogue', (state) => state.isLoaded);
  const isSyncing = useAppStore('catalogue', (state) => state.isSyncing);
  const isOnline = useIsOnline();
  if (isOnline && !isLoaded) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3 pt-6">
        <Skeleton className="h-7 w-40" />
        <Skeleton className="h-52" />
        <View className="flex-row gap-3">
          <Skeleton className="h-44 flex-1" />
          <Skeleton className="h-44 flex-1" />
        </View>
      </View>
    );
  }
  return (
    <EmptyState
      picture="city"
      title={t(isLoaded ? 'home.emptyTitle' : 'common.connectOnce')}
      body={t(isLoaded ? 'home.emptyBody' : 'common.connectOnceBody')}
    >
      <Button
        variant="primary"
        icon="refresh-cw"
        label={t('common.retry')}
        isBusy={isSyncing}
        onPress={() => void catalogue.sync()}
      />
    </EmptyState>
  );
}
