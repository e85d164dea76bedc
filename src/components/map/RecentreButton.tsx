import { type ReactElement, useState } from 'react';

import type { Coordinate } from '@ambavi/contract';

import { LocationExplanationSheet } from '@/components/location/LocationExplanationSheet';
import { IconButton, showToast } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

export const STREET_ZOOM = 16.5;

/** Without a position, it asks for the permission or says why there is none. */
export function RecentreButton({
  onRecentre,
}: {
  onRecentre: (position: Coordinate) => void;
}): ReactElement {
  const { stores, services } = useApp();
  const { t } = useTranslator();
  const [isExplaining, setIsExplaining] = useState(false);

  function handlePress(): void {
    const { fix, access } = stores.location.getState();
    if (fix) return onRecentre(fix);
    if (access === 'undetermined') return setIsExplaining(true);
    if (access === 'granted' || access === 'approximate')
      return showToast(t('map.findingPosition'));
    showToast(t(`location.${access}`), {
      tone: 'error',
      action: {
        label: t('location.openSettings'),
        onPress: () => void services.device.openSystemSettings(),
      },
    });
  }

  return (
    <>
      <IconButton
        icon="navigation"
        variant="overlay"
        label={t('map.recentre')}
        onPress={handlePress}
      />
      {isExplaining && <LocationExplanationSheet onClose={() => setIsExplaining(false)} />}
    </>
  );
}
