import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors, Icon } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';
import type { PlayerState } from '@/store/playerStore';

const SIZES = {
  small: { className: 'h-11 w-11', iconSize: 20 },
  medium: { className: 'h-[52px] w-[52px]', iconSize: 24 },
  large: { className: 'h-[68px] w-[68px]', iconSize: 30 },
};

interface PlayButtonProps {
  status: PlayerState['status'];
  size: keyof typeof SIZES;
  onPress: () => void;
}

export function PlayButton({ status, size, onPress }: PlayButtonProps): ReactElement {
  const { t } = useTranslator();
  const { className, iconSize } = SIZES[size];
  const action = status === 'paused' ? 'play' : 'pause';
  return (
    <Pressable
      role="button"
      aria-label={t(`player.${action}`)}
      onPress={onPress}
      // The play triangle looks centred only when it is shifted to the right.
      className={`items-center justify-center rounded-full bg-accent active:opacity-70 ${className} ${action === 'play' ? 'pl-1' : ''}`}
    >
      {status === 'loading' ? (
        <ActivityIndicator color={colors.background} aria-hidden />
      ) : (
        <Icon name={action} size={iconSize} color="background" />
      )}
    </Pressable>
  );
}
