import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/design-system/tokens';

import type { DatePickerProps } from '../datePicker';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  // Android reopens its dialog, losing the selection, whenever a callback's identity changes.
  const selectDate = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onSelect(format(date, 'yyyy-MM-dd')),
    [],
  );
  const dismissPicker = useCallback(() => latestProps.current.onDismiss(), []);
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      // Local midnight; `new Date(value)` is UTC midnight, which is the day before in the Americas.
      value={parseISO(props.value)}
      locale={props.lang}
      themeVariant="dark"
      accentColor={colors.accent}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={selectDate}
      onDismiss={dismissPicker}
    />
  );
}
