import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { className: 'bg-control', color: 'body' },
  warning: { className: 'bg-warning/15', color: 'warning' },
  error: { className: 'bg-error/15', color: 'error' },
} as const;

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

/** Opaque, so that it is legible over a map too. */
export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View className="overflow-hidden rounded-card bg-background">
      <View className={`min-h-11 flex-row items-center gap-2.5 px-3.5 ${className}`}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="caption" color={color} aria-live="polite" className="flex-1 py-2.5">
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className="min-h-11 min-w-11 max-w-[40%] items-end justify-center active:opacity-60"
          >
            <AppText variant="caption" weight="semibold" color="text" className="text-right">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
