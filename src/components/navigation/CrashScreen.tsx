import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button, EmptyState } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View className="flex-1 bg-background">
      <ScreenScrollView>
        <EmptyState picture="mountains" title={t('common.crashTitle')} body={t('common.crashBody')}>
          <Button
            variant="primary"
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => void retry()}
          />
        </EmptyState>
      </ScreenScrollView>
    </View>
  );
}
