import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

/** A screen that a link opened has nothing behind it, so it leads to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ isOverlay = false }: { isOverlay?: boolean }): ReactElement {
  const { t } = useTranslator();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      variant={isOverlay ? 'overlay' : 'control'}
      onPress={navigateBack}
    />
  );
}
