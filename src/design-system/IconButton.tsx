import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

const BACKGROUNDS = { control: 'bg-control', overlay: 'bg-background/90', plain: '' };

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `overlay` is for use over an image or a map. */
  variant?: keyof typeof BACKGROUNDS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'control',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${BACKGROUNDS[variant]} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} />
    </Pressable>
  );
}
