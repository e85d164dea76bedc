import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CatalogueStatus } from '@/components/home/CatalogueStatus';
import { BackButton } from '@/components/layout/BackButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button, EmptyState } from '@/design-system';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

/** For an unknown route or id. Before the first catalogue arrives, it shows that state instead. */
export function NotFoundScreen({ isInTabs = false }: { isInTabs?: boolean }): ReactElement {
  const { t } = useTranslator();
  const isCatalogueLoaded = useAppStore('catalogue', (state) => state.isLoaded);
  return (
    <Screen isInTabs={isInTabs}>
      <View className="px-screen py-3">
        <BackButton />
      </View>
      <ScreenScrollView>
        {isCatalogueLoaded ? (
          <EmptyState
            picture="city"
            title={t('common.notFoundTitle')}
            body={t('common.notFoundBody')}
          >
            <Button
              variant="primary"
              label={t('common.goHome')}
              onPress={() => router.dismissTo('/')}
            />
          </EmptyState>
        ) : (
          <CatalogueStatus />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
