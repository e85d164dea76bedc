import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type ColorName, colors } from './tokens';

const VARIANTS = {
  primary: { className: 'min-h-[54px] bg-accent px-6', color: 'background' },
  secondary: { className: 'min-h-[46px] bg-control px-4', color: 'text' },
  danger: { className: 'min-h-[46px] bg-error/15 px-4', color: 'error' },
  plain: { className: 'min-h-11 px-2', color: 'text' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button at most. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Layout classes, such as `grow`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText variant="row" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
