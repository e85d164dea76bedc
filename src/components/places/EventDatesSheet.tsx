import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, Chip, Icon, Row, Sheet } from '@/design-system';
import { createDateRange, type DateRange, setRangeBound } from '@/domain/events';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

const DEFAULT_DAY_COUNT = 7;
const PRESET_DAY_COUNTS = [DEFAULT_DAY_COUNT, 30];
const BOUNDS = [
  { bound: 'startDate', labelKey: 'places.firstDay' },
  { bound: 'endDate', labelKey: 'places.lastDay' },
] as const;

interface EventDatesSheetProps {
  today: string;
  initialRange: DateRange | null;
  /** `null` removes the filter. The caller closes the sheet. */
  onApply: (range: DateRange | null) => void;
  onClose: () => void;
}

export function EventDatesSheet(props: EventDatesSheetProps): ReactElement {
  const { DatePicker } = useApp().services;
  const { t, lang, formatDate } = useTranslator();
  const [range, setRange] = useState(
    props.initialRange ?? createDateRange(props.today, DEFAULT_DAY_COUNT),
  );
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  function selectDate(bound: keyof DateRange, date: string): void {
    setRange(setRangeBound(range, bound, date));
    setEditedBound(null);
  }

  return (
    <Sheet title={t('places.datesTitle')} onClose={props.onClose}>
      <View className="flex-row flex-wrap gap-2">
        {PRESET_DAY_COUNTS.map((days) => (
          <Chip
            key={days}
            label={t('places.nextDays', { days })}
            onPress={() => props.onApply(createDateRange(props.today, days))}
          />
        ))}
      </View>
      <View>
        {BOUNDS.map(({ bound, labelKey }) => (
          <View key={bound}>
            <Row
              leading={<Icon name="calendar" color={editedBound === bound ? 'accent' : 'muted'} />}
              title={t(labelKey)}
              caption={formatDate(range[bound], 'EEEE, d MMMM yyyy')}
              captionColor="body"
              trailing={<Icon name="chevron-down" size={18} color="muted" />}
              onPress={() => setEditedBound(editedBound === bound ? null : bound)}
            />
            {editedBound === bound && (
              <DatePicker
                value={range[bound]}
                lang={lang}
                accessibilityLabel={t(labelKey)}
                onSelect={(date) => selectDate(bound, date)}
                onDismiss={() => setEditedBound(null)}
              />
            )}
          </View>
        ))}
      </View>
      <Button
        variant="primary"
        label={t('places.showEvents')}
        onPress={() => props.onApply(range)}
      />
      {props.initialRange && (
        <Button variant="plain" label={t('places.anyDates')} onPress={() => props.onApply(null)} />
      )}
    </Sheet>
  );
}
