import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DateField } from '@/components/common/DateField';
import { Button, Chip, Sheet } from '@/design-system';
import { createDateRange, type DateRange, setRangeBound } from '@/domain/events';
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
  const { t } = useTranslator();
  const [range, setRange] = useState(
    props.initialRange ?? createDateRange(props.today, DEFAULT_DAY_COUNT),
  );
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  return (
    <Sheet title={t('places.datesTitle')} onClose={props.onClose}>
      <View className="flex-row flex-wrap gap-2">
        {PRESET_DAY_COUNTS.map((days) => (
          <Chip
            key={days}
            className="grow"
            label={t('places.nextDays', { days })}
            onPress={() => props.onApply(createDateRange(props.today, days))}
          />
        ))}
      </View>
      {BOUNDS.map(({ bound, labelKey }) => (
        <DateField
          key={bound}
          label={t(labelKey)}
          value={range[bound]}
          isOpen={editedBound === bound}
          onOpenChange={(isOpen) => setEditedBound(isOpen ? bound : null)}
          onChange={(date) => setRange(setRangeBound(range, bound, date))}
        />
      ))}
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
