import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/datePicker';

/** Changing its text to `YYYY-MM-DD` selects that date, and blurring it dismisses the picker. */
export function FakeDatePicker({
  value,
  accessibilityLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onSelect}
      onBlur={onDismiss}
    />
  );
}
