import type { ComponentType } from 'react';

import type { Language } from '@ambavi/contract';

/** Mounted while a date is being chosen: a dialog on Android, an inline calendar elsewhere. */
export interface DatePickerProps {
  /** `YYYY-MM-DD`. */
  value: string;
  lang: Language;
  accessibilityLabel: string;
  onSelect: (value: string) => void;
  onDismiss: () => void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;
