import { type ReactElement, useState } from 'react';

import { Banner, TextField } from '@/design-system';
import type { DateRange } from '@/domain/events';
import { changeStartDate } from '@/domain/trips/edits';
import { getDayCount, MAX_DAY_COUNT } from '@/domain/trips/trip';
import { MAX_NAME_LENGTH, type TripDetails, validateTripDetails } from '@/domain/trips/validation';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { FormScreen } from './FormScreen';
import { DateField } from '@/components/common/DateField';

/** What a date range would do to the trip's stops. An `error` blocks saving. */
export interface RangeEffect {
  hint?: string;
  error?: string;
}

interface TripFormProps {
  title: string;
  initialDetails: TripDetails;
  /** Called with valid ranges only. */
  describeRange: (range: DateRange) => RangeEffect;
  /** Called with valid details only. Returns what `FormScreen` expects of `onSave`. */
  onSave: (details: TripDetails) => (() => void) | null;
}

export function TripForm({ initialDetails, ...props }: TripFormProps): ReactElement {
  const { t } = useTranslator();
  const [name, setName] = useState(initialDetails.name);
  const [range, setRange] = useState<DateRange>(initialDetails);
  const [openField, setOpenField] = useState<keyof DateRange | null>(null);
  const [isNameChecked, setIsNameChecked] = useState(false);
  const details = { name, startDate: range.startDate, endDate: range.endDate };
  const errors = validateTripDetails(details);
  const effect = errors.endDate
    ? { error: t(`trips.${errors.endDate}`, { max: MAX_DAY_COUNT }) }
    : props.describeRange(range);
  const nameError =
    isNameChecked && errors.name ? t(`trips.${errors.name}`, { max: MAX_NAME_LENGTH }) : undefined;

  function handleNameChange(text: string): void {
    setName(text);
    setIsNameChecked(true);
  }

  function handleSave(): (() => void) | null {
    setIsNameChecked(true);
    return errors.name ? null : props.onSave(details);
  }

  return (
    <FormScreen
      title={props.title}
      hasChanges={
        name !== initialDetails.name ||
        range.startDate !== initialDetails.startDate ||
        range.endDate !== initialDetails.endDate
      }
      canSave={!nameError && !effect.error}
      onSave={handleSave}
    >
      <TextField
        label={t('trips.name')}
        placeholder={t('trips.namePlaceholder')}
        value={name}
        error={nameError}
        autoFocus={initialDetails.name === ''}
        enterKeyHint="done"
        onChangeText={handleNameChange}
      />
      <DateField
        label={t('trips.startDate')}
        value={range.startDate}
        isOpen={openField === 'startDate'}
        onOpenChange={(isOpen) => setOpenField(isOpen ? 'startDate' : null)}
        onChange={(startDate) => setRange(changeStartDate(range, startDate))}
      />
      <DateField
        label={t('trips.endDate')}
        value={range.endDate}
        error={effect.error}
        isOpen={openField === 'endDate'}
        onOpenChange={(isOpen) => setOpenField(isOpen ? 'endDate' : null)}
        onChange={(endDate) => setRange({ startDate: range.startDate, endDate })}
      />
      {!effect.error && (
        <Banner
          tone="info"
          icon="info"
          message={joinParts(t('trips.dayCount', { count: getDayCount(range) }), effect.hint)}
        />
      )}
    </FormScreen>
  );
}
