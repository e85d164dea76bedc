import type { ReactElement } from 'react';

import { Banner } from '@/design-system';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslator } from '@/hooks/useTranslator';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslator();
  const hasCatalogue = useAppStore('catalogue', (state) => state.isLoaded);
  if (useIsOnline()) return null;
  return (
    <Banner icon="wifi-off" message={t(hasCatalogue ? 'common.offline' : 'common.offlineShort')} />
  );
}
