import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

interface DebugButtonProps {
  label: string;
  accessibilityLabel?: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

export function DebugButton({
  label,
  accessibilityLabel,
  isHighlighted = false,
  onPress,
}: DebugButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isHighlighted}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-thumbnail px-3 active:opacity-70 ${isHighlighted ? 'bg-warning' : 'bg-player'}`}
    >
      <Text className={`text-sm font-semibold ${isHighlighted ? 'text-background' : 'text-text'}`}>
        {label}
      </Text>
    </Pressable>
  );
}
