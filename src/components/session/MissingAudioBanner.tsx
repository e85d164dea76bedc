import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Tour } from '@ambavi/contract';

import { Banner } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePackStatus } from '@/hooks/usePackStatus';
import { useTranslator } from '@/hooks/useTranslator';

/** Warns, before the first stop fails, that the tour can neither stream nor play from a pack. */
export function MissingAudioBanner({ tour }: { tour: Tour }): ReactElement | null {
  const { t, lang } = useTranslator();
  const { isInstalled } = usePackStatus({ packType: 'tour', ownerId: tour.id, lang });
  if (useIsOnline() || isInstalled) return null;
  return (
    <Banner
      icon="wifi-off"
      message={t('session.notDownloaded')}
      action={{ label: t('session.download'), onPress: () => router.navigate(`/tours/${tour.id}`) }}
    />
  );
}
