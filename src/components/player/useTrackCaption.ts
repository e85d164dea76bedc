import { useAppStore } from '@/hooks/useAppStore';
import { useRunningTour } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

/** Returns a line such as "Playing · stop 3 of 9 · 1 waiting" for the loaded track. */
export function useTrackCaption(): string {
  const { t } = useTranslator();
  const sightId = useAppStore('player', ({ track }) => track?.sightId);
  const status = useAppStore('player', (state) => state.status);
  const queuedCount = useAppStore('player', (state) => state.queuedSightIds.length);
  const stopIds = useRunningTour()?.stopIds ?? [];
  const stopNumber = stopIds.indexOf(sightId ?? '') + 1;
  return joinParts(
    t(`player.${status}`),
    stopNumber > 0 && t('player.stopOfTotal', { number: stopNumber, total: stopIds.length }),
    queuedCount > 0 && t('player.queuedCount', { count: queuedCount }),
  );
}
