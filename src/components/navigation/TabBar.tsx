import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { StorageIssueBanner } from '@/components/layout/StorageIssueBanner';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { AppText, Icon, type IconName } from '@/design-system';
import { useRunningTour } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';

function MapButton(): ReactElement {
  const { t } = useTranslator();
  const isTourRunning = useRunningTour() !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={t(isTourRunning ? 'tabs.runningTour' : 'tabs.map')}
      onPress={() => router.push(isTourRunning ? '/player' : '/map')}
      className="-mt-4 h-16 w-16 items-center justify-center rounded-full border-4 border-background bg-accent active:opacity-80"
    >
      <Icon name={isTourRunning ? 'headphones' : 'map'} size={24} color="background" />
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslator();

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    // A tab's stack listens for this event, and returns to its first screen on a second press.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (state.routes[state.index] !== route) navigation.navigate(routeName);
  }

  function renderTab(routeName: string, icon: IconName, label: string): ReactElement {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'accent' : 'muted';
    return (
      <Pressable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => selectTab(routeName)}
        className="min-h-14 flex-1 items-center justify-center gap-1 active:opacity-60"
      >
        <Icon name={icon} size={22} color={color} />
        <AppText
          variant="micro"
          color={color}
          maxFontSizeMultiplier={1}
          style={{ letterSpacing: -0.3 }}
        >
          {label}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View className="bg-background">
      <StorageIssueBanner />
      <MiniPlayer isAboveTabBar />
      <View
        className="flex-row rounded-t-sheet border-t border-border bg-surface"
        style={{ paddingBottom: Math.max(insets.bottom, 6) }}
      >
        <View role="tablist" className="flex-1 flex-row">
          {renderTab('(explore)', 'compass', t('tabs.explore'))}
          {renderTab('trips', 'calendar', t('tabs.trips'))}
        </View>
        <MapButton />
        <View role="tablist" className="flex-1 flex-row">
          {renderTab('downloads', 'download', t('tabs.downloads'))}
          {renderTab('settings', 'sliders', t('tabs.settings'))}
        </View>
      </View>
    </View>
  );
}
