import { type ReactElement, useState } from 'react';

import type { Tour } from '@ambavi/contract';

import { Button, ConfirmSheet } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useOpenTourPlayer } from '@/hooks/useOpenTourPlayer';
import { useRunningTour } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';

export function StartTourButton({ tour }: { tour: Tour }): ReactElement {
  const { tourSession } = useApp().controllers;
  const { t, localize } = useTranslator();
  const runningTour = useRunningTour();
  const openTourPlayer = useOpenTourPlayer();
  const [isConfirming, setIsConfirming] = useState(false);
  const isThisTourRunning = runningTour?.id === tour.id;

  function startTour(): void {
    tourSession.start(tour);
    openTourPlayer();
  }

  function handlePress(): void {
    if (isThisTourRunning) openTourPlayer();
    else if (runningTour) setIsConfirming(true);
    else startTour();
  }

  return (
    <>
      <Button
        variant="primary"
        icon="headphones"
        label={t(isThisTourRunning ? 'tour.resume' : 'tour.start')}
        onPress={handlePress}
      />
      {isConfirming && runningTour && (
        <ConfirmSheet
          title={t('tour.replaceTitle')}
          body={t('tour.replaceBody', { title: localize(runningTour.title) })}
          confirmLabel={t('session.end')}
          onConfirm={startTour}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
