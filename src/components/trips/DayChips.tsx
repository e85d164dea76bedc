import { type ReactElement, useEffect, useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';

import { AppText, SCREEN_MARGIN } from '@/design-system';
import { getDays, shiftDate, type Trip } from '@/domain/trips/trip';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { formatDayTitle, formatStopCount } from './tripText';

const GAP = 8;
/** At 320 and 390 pt this cuts the last visible chip, which shows that the row scrolls. */
const MIN_CHIP_WIDTH = 74;

interface DayChipsProps {
  trip: Trip;
  selectedDayIndex: number;
  onSelect: (dayIndex: number) => void;
}

export function DayChips({ trip, selectedDayIndex, onSelect }: DayChipsProps): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const { width, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const chipWidth = MIN_CHIP_WIDTH * Math.max(1, fontScale);
  const centeredOffset =
    SCREEN_MARGIN + selectedDayIndex * (chipWidth + GAP) - (width - chipWidth) / 2;
  const x = Math.max(0, centeredOffset);

  useEffect(() => void scrollRef.current?.scrollTo({ x }), [x]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x, animated: false })}
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ flexGrow: 1, gap: GAP, paddingHorizontal: SCREEN_MARGIN }}
    >
      {getDays(trip).map((items, dayIndex) => {
        const isSelected = dayIndex === selectedDayIndex;
        return (
          <Pressable
            key={dayIndex}
            role="tab"
            aria-selected={isSelected}
            aria-label={joinParts(
              formatDayTitle(trip, dayIndex, translator),
              formatStopCount(items.length, t),
            )}
            onPress={() => onSelect(dayIndex)}
            className={`min-h-14 grow items-center justify-center rounded-card border py-1.5 active:opacity-70 ${isSelected ? 'border-accent bg-selected' : 'border-control bg-control'}`}
            style={{ width: chipWidth }}
          >
            <AppText variant="row" color={isSelected || items.length > 0 ? 'text' : 'muted'}>
              {t('trips.day', { day: dayIndex + 1 })}
            </AppText>
            <AppText variant="caption" color={isSelected ? 'text' : 'muted'}>
              {formatDate(shiftDate(trip.startDate, dayIndex), t('trips.chipDatePattern'))}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
