import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type ColorName, colors } from './tokens';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const VARIANTS = {
  primary: { className: 'min-h-[54px] bg-accent', padding: 'px-6', color: 'background' },
  secondary: { className: 'min-h-[46px] bg-control', padding: 'px-4', color: 'text' },
  danger: { className: 'min-h-[46px] bg-error/15', padding: 'px-4', color: 'error' },
  plain: { className: 'min-h-11', padding: 'px-2', color: 'text' },
} satisfies Record<string, { className: string; padding: string; color: ColorName }>;

/** A translucent accent colour turns olive over the background, so this variant is neutral. */
const DISABLED_PRIMARY = {
  ...VARIANTS.primary,
  className: 'min-h-[54px] bg-muted/40',
  color: 'text',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button at most. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares a wrapping row with other buttons. In a narrow window it omits `icon` to fit. */
  isInRow?: boolean;
  /** Layout classes, such as margins. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled = false,
  isBusy = false,
  isInRow = false,
  className = '',
}: ButtonProps): ReactElement {
  const {
    color,
    padding,
    className: variantClassName,
  } = isDisabled && variant === 'primary' ? DISABLED_PRIMARY : VARIANTS[variant];
  const isCompact = useIsNarrowWindow() && isInRow;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${variantClassName} ${isInRow ? 'grow px-2' : padding} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && !isCompact && <Icon name={icon} size={18} color={color} />}
      <AppText variant="row" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
