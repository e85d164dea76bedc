import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Thumbnail } from '@/components/common/Thumbnail';
import { IconButton, Row, useIsNarrowWindow } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useLoadedSight } from '@/hooks/useLoadedSight';
import { useOpenTourPlayer } from '@/hooks/useOpenTourPlayer';
import { useRunningTour } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';

import { PlayButton } from './PlayButton';
import { SeekButton } from './SeekButton';
import { TrackProgress } from './TrackProgress';
import { useTrackCaption } from './useTrackCaption';

interface MiniPlayerProps {
  hiddenSightId?: string;
  /** Leaves room for the raised tab button. */
  isAboveTabBar?: boolean;
}

export function MiniPlayer({ hiddenSightId, isAboveTabBar }: MiniPlayerProps): ReactElement | null {
  const { playback } = useApp().controllers;
  const { t } = useTranslator();
  const renderText = useCatalogueText();
  const sight = useLoadedSight();
  const status = useAppStore('player', (state) => state.status);
  const caption = useTrackCaption();
  const runningTour = useRunningTour();
  const openTourPlayer = useOpenTourPlayer();
  const hasQueue = useAppStore('player', (state) => state.queuedSightIds.length > 0);
  const isNarrow = useIsNarrowWindow();
  if (!sight || sight.id === hiddenSightId) return null;
  const isTourStop = runningTour?.stopIds.includes(sight.id);
  return (
    <View
      className={`mx-2.5 mt-1 rounded-card border border-border bg-player px-2 ${isNarrow ? 'pl-4' : ''} ${isAboveTabBar ? 'mb-5' : 'mb-2'}`}
    >
      <Row
        leading={!isNarrow && <Thumbnail images={sight.images} size="small" />}
        title={renderText(sight.name)}
        caption={caption}
        onPress={() => (isTourStop ? openTourPlayer() : router.navigate(`/sights/${sight.id}`))}
        actions={
          <>
            {status === 'paused' ? (
              <IconButton
                icon={hasQueue ? 'skip-forward' : 'x'}
                variant="plain"
                label={t(hasQueue ? 'session.skip' : 'player.stop')}
                onPress={playback.skip}
              />
            ) : (
              <SeekButton direction="back" />
            )}
            <PlayButton status={status} size="small" onPress={playback.togglePause} />
          </>
        }
      />
      <View className={`-mb-px pr-2 ${isNarrow ? '' : 'pl-2'}`}>
        <TrackProgress />
      </View>
    </View>
  );
}
