import { type ReactElement, useState } from 'react';

import { Banner } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

import { LocationExplanationSheet } from './LocationExplanationSheet';

/** Names what keeps the precise position from the app. On first use it opens the explanation. */
export function LocationBanner({
  purpose,
}: {
  purpose: 'autoPlay' | 'directions';
}): ReactElement | null {
  const { device } = useApp().services;
  const { t } = useTranslator();
  const access = useAppStore('location', (state) => state.access);
  const [isExplaining, setIsExplaining] = useState(access === 'undetermined');
  if (access === 'granted') return null;
  const cause = t(`location.${access}`);
  return (
    <>
      <Banner
        icon="map-pin"
        message={purpose === 'autoPlay' ? `${cause} ${t('location.autoPlayOff')}` : cause}
        action={
          access === 'undetermined'
            ? { label: t('location.allow'), onPress: () => setIsExplaining(true) }
            : { label: t('location.openSettings'), onPress: () => void device.openSystemSettings() }
        }
      />
      {isExplaining && <LocationExplanationSheet onClose={() => setIsExplaining(false)} />}
    </>
  );
}
