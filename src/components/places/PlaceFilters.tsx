import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PLACE_CATEGORIES } from '@ambavi/contract';

import { Chip } from '@/design-system';
import type { DateRange } from '@/domain/events';
import { NO_PLACE_FILTER, type PlaceFilter } from '@/domain/places';
import { useTranslator } from '@/hooks/useTranslator';

import { EventDatesSheet } from './EventDatesSheet';

interface PlaceFiltersProps {
  filter: PlaceFilter;
  today: string;
  onChange: (filter: PlaceFilter) => void;
}

/** Choosing dates selects the events, and choosing another category drops the dates. */
export function PlaceFilters({ filter, today, onChange }: PlaceFiltersProps): ReactElement {
  const { t, formatDateRange } = useTranslator();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { dateRange } = filter;
  const datesLabel = dateRange
    ? formatDateRange(dateRange.startDate, dateRange.endDate)
    : t('places.anyDates');

  function applyDates(range: DateRange | null): void {
    setIsChoosingDates(false);
    onChange({ category: 'event', dateRange: range });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        label={t('guide.all')}
        isSelected={filter.category === 'all'}
        onPress={() => onChange(NO_PLACE_FILTER)}
      />
      {PLACE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`places.${category}Filter`)}
          isSelected={filter.category === category}
          onPress={() => onChange({ category, dateRange: category === 'event' ? dateRange : null })}
        />
      ))}
      <Chip
        icon="calendar"
        label={datesLabel}
        accessibilityLabel={`${t('places.datesTitle')}: ${datesLabel}`}
        isSelected={dateRange ? true : undefined}
        onPress={() => setIsChoosingDates(true)}
      />
      {isChoosingDates && (
        <EventDatesSheet
          today={today}
          initialRange={dateRange}
          onApply={applyDates}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </View>
  );
}
