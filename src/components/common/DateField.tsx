import type { ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText, Icon } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`. */
  value: string;
  error?: string;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onChange: (value: string) => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { label, value, error, isOpen, onOpenChange } = props;
  const { DatePicker } = useApp().services;
  const { t, lang, formatDate } = useTranslator();
  const dateText = formatDate(value, `${t('trips.dayDatePattern')} yyyy`);
  const validBorderClassName = isOpen ? 'border-accent' : 'border-border';

  function togglePicker(): void {
    Keyboard.dismiss();
    onOpenChange(!isOpen);
  }

  function selectDate(date: string): void {
    onOpenChange(false);
    props.onChange(date);
  }

  return (
    <View className="gap-1.5">
      <AppText variant="caption">{label}</AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${dateText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        className={`min-h-[50px] flex-row items-center gap-3 rounded-card border bg-control px-4 py-2 active:opacity-70 ${error ? 'border-error' : validBorderClassName}`}
      >
        <AppText color="text" className="flex-1">
          {dateText}
        </AppText>
        <Icon name="calendar" color="muted" />
      </Pressable>
      {error ? (
        <AppText variant="caption" color="error" role="alert">
          {error}
        </AppText>
      ) : null}
      {isOpen && (
        <DatePicker
          value={value}
          lang={lang}
          accessibilityLabel={label}
          onSelect={selectDate}
          onDismiss={() => onOpenChange(false)}
        />
      )}
    </View>
  );
}
