import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tour } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { describeMissingAudio } from '@/components/common/describeMissingAudio';
import { Thumbnail } from '@/components/common/Thumbnail';
import { Icon, IconButton, NumberBadge, Row } from '@/design-system';
import { getTourStops } from '@/domain/catalogue';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLoadedSight } from '@/hooks/useLoadedSight';
import { usePlayedStopIds } from '@/hooks/usePlayedStopIds';
import { useReachedStopIds } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';
import { formatClock, joinParts } from '@/i18n/formatters';

import { useNextStop } from './useNextStop';

export function SessionStopList({ tour }: { tour: Tour }): ReactElement {
  const { playback } = useApp().controllers;
  const translator = useTranslator();
  const { t, lang, localize } = translator;
  const renderText = useCatalogueText();
  const stops = getTourStops(useCatalogue(), tour);
  const loadedId = useLoadedSight()?.id;
  const nextId = useNextStop(tour)?.id;
  const status = useAppStore('player', (state) => state.status);
  const queuedIds = useAppStore('player', (state) => state.queuedSightIds);
  const reachedIds = useReachedStopIds();
  const playedIds = usePlayedStopIds(tour);

  function getStateLabel(stopId: string): string | undefined {
    if (stopId === loadedId) return t(`player.${status}`);
    if (queuedIds.includes(stopId)) return t('session.queued');
    if (playedIds.includes(stopId)) return t('session.played');
    if (reachedIds.includes(stopId)) return t('session.reached');
    return stopId === nextId ? t('session.nextStop') : undefined;
  }

  return (
    <View>
      {stops.map((stop, index) => {
        const track = stop.audio[lang];
        const isActive = stop.id === loadedId || queuedIds.includes(stop.id);
        return (
          <Row
            key={stop.id}
            leading={
              <>
                {playedIds.includes(stop.id) && !isActive ? (
                  <Icon name="check-circle" size={24} color="accent" />
                ) : (
                  <NumberBadge number={index + 1} isHighlighted={isActive || stop.id === nextId} />
                )}
                <Thumbnail images={stop.images} size="small" />
              </>
            }
            title={renderText(stop.name)}
            caption={joinParts(
              getStateLabel(stop.id),
              track ? formatClock(track.durationSec) : describeMissingAudio(stop, translator),
            )}
            captionColor={isActive ? 'accent' : 'muted'}
            onPress={() => router.push(`/sights/${stop.id}`)}
            actions={
              track &&
              stop.id !== loadedId && (
                <IconButton
                  icon="play"
                  label={t('session.playStop', { name: localize(stop.name) })}
                  onPress={() => playback.play(stop.id, 0)}
                />
              )
            }
          />
        );
      })}
    </View>
  );
}
