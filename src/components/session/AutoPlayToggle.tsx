import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Toggle } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

/** Without precise location it shows off, and keeps the setting for when access returns. */
export function AutoPlayToggle(): ReactElement {
  const { settings } = useApp().stores;
  const { t } = useTranslator();
  const isEnabled = useAppStore('settings', (state) => state.autoPlay);
  const hasAccess = useAppStore('location', (state) => state.access === 'granted');
  return (
    <View className="shrink flex-row items-center gap-2.5 rounded-full bg-background/85 pl-4 pr-2">
      <AppText variant="row" className="shrink">
        {t('session.autoPlay')}
      </AppText>
      <Toggle
        label={t('session.autoPlay')}
        isOn={isEnabled && hasAccess}
        isDisabled={!hasAccess}
        onChange={(autoPlay) => settings.setState({ autoPlay })}
      />
    </View>
  );
}
