import { type ReactNode, useEffect, useRef } from 'react';

import { colors, radii } from '@/design-system/tokens';
import type { DatePickerProps } from '@/services/datePicker';

/** Typing a year passes through 0002, 0020 and 0202, which must not select a date. */
const MIN_DATE = '2000-01-01';

export function BrowserDatePicker({
  value,
  lang,
  accessibilityLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    input.current?.focus();
    // The calendar opens only during a user's gesture, and throws otherwise.
    if (navigator.userActivation.isActive) input.current?.showPicker();
  }, []);
  return (
    <input
      ref={input}
      type="date"
      required
      min={MIN_DATE}
      lang={lang}
      aria-label={accessibilityLabel}
      data-testid="date-picker"
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
      style={{
        height: 48,
        padding: '0 16px',
        border: `1px solid ${colors.accent}`,
        borderRadius: radii.thumbnail,
        background: colors.control,
        color: colors.text,
        colorScheme: 'dark',
        font: '16px system-ui, sans-serif',
      }}
    />
  );
}
