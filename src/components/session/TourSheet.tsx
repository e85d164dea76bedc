import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { BackHandler, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tour } from '@ambavi/contract';

import { AppText, Icon, SheetBackground } from '@/design-system';
import { useLoadedSight } from '@/hooks/useLoadedSight';
import { useTranslator } from '@/hooks/useTranslator';

import { CurrentStop } from './CurrentStop';
import { NextStopLine } from './NextStopLine';
import { SessionActions } from './SessionActions';
import { SessionStopList } from './SessionStopList';
import { TourSummary } from './TourSummary';
import { useNextStop } from './useNextStop';

interface TourSheetProps {
  tour: Tour;
  collapsedHeight: number;
  onCollapsedHeightChange: (height: number) => void;
}

/** Collapsed, it shows the player and the next stop. Pulled up, it lists the stops and the queue. */
export function TourSheet({
  tour,
  collapsedHeight,
  onCollapsedHeightChange,
}: TourSheetProps): ReactElement {
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const nextStop = useNextStop(tour);
  const isComplete = !useLoadedSight() && !nextStop;
  const bottomPadding = Math.max(insets.bottom, 12);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (isExpanded) sheetRef.current?.snapToIndex(0);
        return isExpanded;
      });
      return () => subscription.remove();
    }, [isExpanded]),
  );

  function toggleExpansion(): void {
    setIsExpanded(!isExpanded);
    sheetRef.current?.snapToIndex(isExpanded ? 0 : 1);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={[collapsedHeight, '100%']}
      topInset={insets.top + 68}
      enableDynamicSizing={false}
      animateOnMount={false}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <View
        className="px-screen"
        style={{ paddingBottom: bottomPadding }}
        onLayout={({ nativeEvent }) => onCollapsedHeightChange(nativeEvent.layout.height)}
      >
        <Pressable
          role="button"
          aria-label={t(isExpanded ? 'session.hideStops' : 'session.showStops')}
          aria-expanded={isExpanded}
          onPress={toggleExpansion}
          className="-mb-2 h-11 flex-row items-center justify-center gap-1.5 active:opacity-60"
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={18} color="muted" />
          <AppText variant="caption">
            {t('common.stopCount', { count: tour.stopIds.length })}
          </AppText>
        </Pressable>
        <CurrentStop tour={tour} />
        {isComplete && <TourSummary tour={tour} />}
        {!isComplete && (
          <View className="pt-3">
            {nextStop ? (
              <NextStopLine nextStop={nextStop} />
            ) : (
              <AppText variant="row">{t('session.allReached')}</AppText>
            )}
          </View>
        )}
      </View>
      <BottomSheetScrollView>
        <View className="gap-2 px-screen" style={{ paddingBottom: bottomPadding }}>
          <SessionActions isComplete={isComplete} />
          <SessionStopList tour={tour} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
