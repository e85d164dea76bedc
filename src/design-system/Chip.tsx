import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Omit it for a chip that navigates. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  accessibilityLabel = label,
  className = '',
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-2.5 py-1 active:opacity-70 ${isSelected ? 'border-accent bg-selected' : 'border-control bg-control'} ${className}`}
    >
      {icon && <Icon name={icon} size={15} />}
      <AppText variant="caption" weight="semibold" color="text" className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
