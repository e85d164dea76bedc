import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText, Slider } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';
import { formatClock } from '@/i18n/formatters';
import { getTrackKey } from '@/store/playbackLogStore';

interface ScrubberProps {
  sightId: string;
  durationS: number;
  /** Whether the track is in the player. Otherwise the scrubber shows where it would resume. */
  isLoaded: boolean;
}

export function Scrubber({ sightId, durationS, isLoaded }: ScrubberProps): ReactElement {
  const { playback } = useApp().controllers;
  const { t, lang } = useTranslator();
  const [draggedPositionS, setDraggedPositionS] = useState<number | null>(null);
  const playerPositionS = useAppStore('player', (state) =>
    isLoaded ? Math.floor(state.positionS) : null,
  );
  const resumePositionS = useAppStore(
    'playbackLog',
    ({ byTrackKey }) => byTrackKey[getTrackKey(sightId, lang)]?.positionS ?? 0,
  );
  const positionS = draggedPositionS ?? playerPositionS ?? resumePositionS;

  function seekTo(targetPositionS: number): void {
    setDraggedPositionS(null);
    if (isLoaded) playback.seekTo(targetPositionS);
    else playback.play(sightId, targetPositionS);
  }

  return (
    <View className="-mt-3">
      <Slider
        label={t('player.position')}
        value={positionS}
        minimum={0}
        maximum={durationS}
        step={1}
        onChange={setDraggedPositionS}
        onComplete={seekTo}
      />
      <View className="pointer-events-none -mt-2 flex-row justify-between">
        <AppText variant="caption">{formatClock(positionS)}</AppText>
        <AppText variant="caption">{`−${formatClock(durationS - positionS)}`}</AppText>
      </View>
    </View>
  );
}
