import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, Icon, showToast } from '@/design-system';
import type { Leg } from '@/domain/trips/legs';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

const DOT_KEYS = [1, 2, 3, 4];

function FarLegLink({ leg }: { leg: Leg }): ReactElement {
  const { device } = useApp().services;
  const { t, localize, formatDistance } = useTranslator();

  function openMapsApp(): void {
    const { lat, lng, name } = leg.to.record;
    device
      .openMapsApp({ lat, lng }, localize(name))
      .catch(() => showToast(t('trips.mapsAppFailed'), { tone: 'error' }));
  }

  return (
    <Pressable
      role="button"
      onPress={openMapsApp}
      className="min-h-11 flex-1 justify-center gap-0.5 active:opacity-60"
    >
      <AppText variant="caption" color="warning">
        {joinParts(formatDistance(leg.distanceM), t('common.tooFarToWalk'))}
      </AppText>
      <View className="flex-row items-center gap-1.5">
        <AppText variant="caption" weight="semibold" color="text" className="shrink">
          {t('common.openMapsApp')}
        </AppText>
        <Icon name="external-link" size={13} />
      </View>
    </Pressable>
  );
}

/** The way from one row to the next. */
export function LegLine({ leg }: { leg: Leg }): ReactElement {
  const { t, formatDistance, formatDuration } = useTranslator();
  return (
    <View className="min-h-6 flex-row items-center gap-3">
      <View className="w-6 items-center justify-between self-stretch">
        {DOT_KEYS.map((key) => (
          <View key={key} className="h-0.5 w-0.5 rounded-full bg-muted/60" />
        ))}
      </View>
      {leg.isTooFarToWalk ? (
        <FarLegLink leg={leg} />
      ) : (
        <AppText variant="caption" className="flex-1">
          {joinParts(
            formatDistance(leg.distanceM),
            formatDuration(leg.durationMin),
            leg.isApproximate && t('common.approximate'),
          )}
        </AppText>
      )}
    </View>
  );
}
