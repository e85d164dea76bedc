import type { ReactElement } from 'react';

import type { Tour } from '@ambavi/contract';

import { Metrics } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

export function TourMetrics({ tour }: { tour: Tour }): ReactElement {
  const { t, lang, formatDistance, formatDuration, formatSize } = useTranslator();
  const count = tour.stopIds.length;
  const pack = tour.packs[lang];
  return (
    <Metrics
      items={[
        { value: String(count), caption: t('tour.stopsCaption', { count }) },
        { value: formatDistance(tour.distanceM), caption: t(`tour.${tour.travelMode}`) },
        { value: formatDuration(tour.durationMin), caption: t('tour.withAudio') },
        ...(pack ? [{ value: formatSize(pack.sizeBytes), caption: t('tour.offline') }] : []),
      ]}
    />
  );
}
