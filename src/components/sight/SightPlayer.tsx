import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AudioTrack } from '@ambavi/contract';

import { PlayButton } from '@/components/player/PlayButton';
import { SeekButton } from '@/components/player/SeekButton';
import { AppText, Chip } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

import { Scrubber } from './Scrubber';

interface SightPlayerProps {
  sightId: string;
  track: AudioTrack;
  isLoaded: boolean;
}

export function SightPlayer({ sightId, track, isLoaded }: SightPlayerProps): ReactElement {
  const { playback } = useApp().controllers;
  const { t, formatNumber } = useTranslator();
  const status = useAppStore('player', (state) => (isLoaded ? state.status : 'paused'));
  const rate = `${formatNumber(useAppStore('settings', (settings) => settings.playbackRate))}×`;
  return (
    <View>
      <Scrubber sightId={sightId} durationS={track.durationSec} isLoaded={isLoaded} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 items-start">
          <Chip
            label={rate}
            accessibilityLabel={t('player.speed', { rate })}
            onPress={playback.cycleRate}
            className="px-2"
          />
        </View>
        <SeekButton direction="back" isDisabled={!isLoaded} />
        <PlayButton
          status={status}
          size="large"
          onPress={() => (isLoaded ? playback.togglePause() : playback.play(sightId))}
        />
        <SeekButton direction="forward" isDisabled={!isLoaded} />
        <View className="flex-1" />
      </View>
      {track.isSynthetic && (
        <AppText variant="caption" className="pt-2 text-center">
          {t('sight.syntheticVoice')}
        </AppText>
      )}
    </View>
  );
}
