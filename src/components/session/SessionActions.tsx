import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/layout/BackButton';
import { Button, ConfirmSheet } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLoadedSight } from '@/hooks/useLoadedSight';
import { useReachedStopIds } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';

export function SessionActions({ isComplete }: { isComplete: boolean }): ReactElement {
  const { playback, tourSession } = useApp().controllers;
  const { t, lang } = useTranslator();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const lastReachedId = useReachedStopIds().at(-1);
  const lastReachedStop = useCatalogue().sights.get(lastReachedId ?? '');
  const replayedSight = useLoadedSight() ?? lastReachedStop;

  function endTour(): void {
    navigateBack();
    tourSession.end();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon="repeat"
        label={t('session.replay')}
        isInRow
        isDisabled={!replayedSight?.audio[lang]}
        onPress={() => replayedSight && playback.play(replayedSight.id, 0)}
      />
      <Button
        icon="skip-forward"
        label={t('session.skip')}
        isInRow
        isDisabled={isComplete}
        onPress={tourSession.skip}
      />
      <Button
        variant="danger"
        label={t('session.end')}
        className="grow"
        onPress={() => setIsConfirmingEnd(true)}
      />
      {isConfirmingEnd && (
        <ConfirmSheet
          title={t('session.endTitle')}
          body={t('session.endBody')}
          confirmLabel={t('session.end')}
          onConfirm={endTour}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </View>
  );
}
