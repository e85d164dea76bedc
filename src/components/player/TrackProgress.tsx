import type { ReactElement } from 'react';

import { ProgressBar } from '@/design-system';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

/** Subscribes to the position itself, so that an audio tick re-renders nothing else. */
export function TrackProgress(): ReactElement {
  const { t } = useTranslator();
  const fraction = useAppStore('player', ({ track, positionS }) =>
    track?.durationS ? positionS / track.durationS : 0,
  );
  return <ProgressBar fraction={fraction} label={t('player.position')} />;
}
