import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`h-11 justify-center active:opacity-70 ${isDisabled ? 'opacity-50' : ''}`}
    >
      <View
        className={`h-7 w-12 justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-accent' : 'items-start bg-border'}`}
      >
        <View className={`h-[22px] w-[22px] rounded-full ${isOn ? 'bg-background' : 'bg-muted'}`} />
      </View>
    </Pressable>
  );
}
