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

/** Opaque, so that it is legible over a map too. A long action label wraps below the message. */
export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View className="overflow-hidden rounded-card bg-background">
      <View className={`flex-row gap-2.5 px-3.5 ${className}`}>
        <View className="h-11 justify-center">
          <Icon name={icon} size={18} color={color} />
        </View>
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1 py-[13px]">
          <AppText
            variant="caption"
            color={color}
            aria-live="polite"
            className="shrink grow basis-[156px]"
          >
            {message}
          </AppText>
          {action && (
            <Pressable
              role="button"
              onPress={action.onPress}
              className="-my-[13px] min-h-11 min-w-11 max-w-full justify-center py-[13px] active:opacity-60"
            >
              <AppText variant="caption" weight="semibold" color="text">
                {action.label}
              </AppText>
            </Pressable>
          )}
        </View>
      </View>
    </View>
  );
}
