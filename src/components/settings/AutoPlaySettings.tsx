import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Row, Slider } from '@/design-system';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/domain/autoPlay';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

import { ToggleRow } from './ToggleRow';

const RADIUS_STEP_M = 10;

export function AutoPlaySettings(): ReactElement {
  const { settings } = useApp().stores;
  const { t, formatDistance } = useTranslator();
  const radiusM = useAppStore('settings', (state) => state.radiusM);
  const hasAccess = useAppStore('location', (state) => state.access === 'granted');
  return (
    <>
      <ToggleRow
        setting="autoPlay"
        icon="headphones"
        title={t('session.autoPlay')}
        caption={t(hasAccess ? 'settings.autoPlayNote' : 'settings.autoPlayNeedsLocation')}
      />
      <Row
        leading={<Icon name="target" color="muted" />}
        title={t('settings.radius')}
        caption={t('settings.radiusNote')}
        trailing={
          <AppText variant="row" className="min-w-12 text-right">
            {formatDistance(radiusM)}
          </AppText>
        }
      />
      <View className="flex-row items-center gap-2 pl-8">
        <AppText variant="caption">{formatDistance(MIN_RADIUS_M)}</AppText>
        <View className="flex-1">
          <Slider
            label={t('settings.radius')}
            value={radiusM}
            minimum={MIN_RADIUS_M}
            maximum={MAX_RADIUS_M}
            step={RADIUS_STEP_M}
            onChange={(value) => settings.setState({ radiusM: Math.round(value) })}
          />
        </View>
        <AppText variant="caption">{formatDistance(MAX_RADIUS_M)}</AppText>
      </View>
    </>
  );
}
