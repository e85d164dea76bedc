import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Sight, Tour } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { describeMissingAudio } from '@/components/common/describeMissingAudio';
import { Thumbnail } from '@/components/common/Thumbnail';
import { PlayButton } from '@/components/player/PlayButton';
import { SeekButton } from '@/components/player/SeekButton';
import { TrackProgress } from '@/components/player/TrackProgress';
import { useTrackCaption } from '@/components/player/useTrackCaption';
import { Icon, Row, useIsNarrowWindow } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLoadedSight } from '@/hooks/useLoadedSight';
import { useReachedStopIds } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { useNextStop } from './useNextStop';

/** Below this width a second seek button would squeeze the name. */
const MIN_WIDTH_FOR_FORWARD_SEEK = 380;

function StopCard(props: { sight: Sight; caption: string; actions?: ReactNode }): ReactElement {
  const renderText = useCatalogueText();
  const isNarrow = useIsNarrowWindow();
  return (
    <View>
      <Row
        leading={!isNarrow && <Thumbnail images={props.sight.images} />}
        title={renderText(props.sight.name)}
        caption={props.caption}
        trailing={!props.actions && <Icon name="chevron-right" size={18} color="muted" />}
        actions={
          props.actions && <View className="flex-row items-center py-2">{props.actions}</View>
        }
        onPress={() => router.push(`/sights/${props.sight.id}`)}
      />
      <TrackProgress />
    </View>
  );
}

function LoadedStop({ sight }: { sight: Sight }): ReactElement {
  const { playback } = useApp().controllers;
  const status = useAppStore('player', (state) => state.status);
  const { width } = useWindowDimensions();
  return (
    <StopCard
      sight={sight}
      caption={useTrackCaption()}
      actions={
        <>
          <SeekButton direction="back" />
          <PlayButton status={status} size="medium" onPress={playback.togglePause} />
          {width >= MIN_WIDTH_FOR_FORWARD_SEEK && <SeekButton direction="forward" />}
        </>
      }
    />
  );
}

function UpcomingStop({ sight }: { sight: Sight }): ReactElement {
  const { playback } = useApp().controllers;
  const translator = useTranslator();
  const { t, lang } = translator;
  const isAutoPlayOn = useAppStore('settings', (settings) => settings.autoPlay);
  const hasAccess = useAppStore('location', ({ access }) => access === 'granted');
  if (!sight.audio[lang])
    return <StopCard sight={sight} caption={describeMissingAudio(sight, translator)} />;
  return (
    <StopCard
      sight={sight}
      caption={t(isAutoPlayOn && hasAccess ? 'session.walkToStop' : 'session.pressPlay')}
      actions={
        <PlayButton status="paused" size="medium" onPress={() => playback.play(sight.id, 0)} />
      }
    />
  );
}

/** The stop that is playing, or was just reached without audio, or else comes next. */
export function CurrentStop({ tour }: { tour: Tour }): ReactElement | null {
  const translator = useTranslator();
  const { t, lang } = translator;
  const loadedSight = useLoadedSight();
  const nextStop = useNextStop(tour);
  const lastReachedId = useReachedStopIds().at(-1);
  const lastReachedStop = useCatalogue().sights.get(lastReachedId ?? '');
  if (loadedSight) return <LoadedStop sight={loadedSight} />;
  if (lastReachedStop && !lastReachedStop.audio[lang]) {
    const caption = joinParts(
      t('session.reached'),
      describeMissingAudio(lastReachedStop, translator),
    );
    return <StopCard sight={lastReachedStop} caption={caption} />;
  }
  return nextStop ? <UpcomingStop sight={nextStop} /> : null;
}
