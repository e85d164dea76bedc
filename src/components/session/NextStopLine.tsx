import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getBearingDegrees, getDistanceM, type Sight } from '@ambavi/contract';

import { AppText, Icon } from '@/design-system';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { GpsStatus } from './GpsStatus';

// prettier-ignore
const COMPASS_POINTS = [
  'north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest',
] as const;

/** The next stop with its distance and direction, and the GPS state. Opens directions to it. */
export function NextStopLine({ nextStop }: { nextStop: Sight }): ReactElement {
  const { t, localize, formatDistance } = useTranslator();
  const fix = useAppStore('location', (state) => state.fix);
  const bearingDegrees = fix ? getBearingDegrees(fix, nextStop) : 0;
  const compassPoint = COMPASS_POINTS[Math.round(bearingDegrees / 45)] ?? 'north';
  return (
    <Pressable
      role="button"
      accessibilityHint={t('common.directions')}
      onPress={() => router.push(`/map?sightId=${nextStop.id}`)}
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
    >
      <View style={{ transform: [{ rotate: `${bearingDegrees}deg` }] }}>
        <Icon name={fix ? 'arrow-up' : 'flag'} color="accent" />
      </View>
      <View className="flex-1">
        <AppText variant="row">{`${t('session.next')} ${localize(nextStop.name)}`}</AppText>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="caption" color="body">
            {fix
              ? joinParts(formatDistance(getDistanceM(fix, nextStop)), t(`session.${compassPoint}`))
              : t('common.directions')}
          </AppText>
          <GpsStatus />
        </View>
      </View>
    </Pressable>
  );
}
