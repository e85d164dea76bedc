import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

const ABOVE_PINS_Z_INDEX = 100;

export function UserDot(): ReactElement | null {
  const { map } = useApp().services;
  const { t } = useTranslator();
  const fix = useAppStore('location', (state) => state.fix);
  if (!fix) return null;
  return (
    <map.Marker
      coordinate={fix}
      zIndex={ABOVE_PINS_Z_INDEX}
      accessibilityLabel={t('map.userPosition')}
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-position/25">
        <View className="h-5 w-5 rounded-full border-[3px] border-text bg-position" />
      </View>
    </map.Marker>
  );
}
