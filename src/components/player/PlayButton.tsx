import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';
import type { PlayerState } from '@/store/playerStore';

const SIZES = {
  small: { className: 'h-11 w-11', glyphSize: 16 },
  medium: { className: 'h-[52px] w-[52px]', glyphSize: 18 },
  large: { className: 'h-[68px] w-[68px]', glyphSize: 24 },
};

// Feather has outlines only, and a thin outline is faint on the accent colour.

function PlayGlyph({ size }: { size: number }): ReactElement {
  return (
    <View
      style={{
        borderTopWidth: size / 2,
        borderBottomWidth: size / 2,
        borderLeftWidth: size * 0.85,
        borderTopColor: colors.clear,
        borderBottomColor: colors.clear,
        borderLeftColor: colors.background,
      }}
    />
  );
}

function PauseGlyph({ size }: { size: number }): ReactElement {
  return (
    <View className="flex-row justify-between" style={{ width: size * 0.8, height: size }}>
      <View className="w-[36%] rounded-sm bg-background" />
      <View className="w-[36%] rounded-sm bg-background" />
    </View>
  );
}

interface PlayButtonProps {
  status: PlayerState['status'];
  size: keyof typeof SIZES;
  onPress: () => void;
}

export function PlayButton({ status, size, onPress }: PlayButtonProps): ReactElement {
  const { t } = useTranslator();
  const { className, glyphSize } = SIZES[size];
  const action = status === 'paused' ? 'play' : 'pause';
  const Glyph = action === 'play' ? PlayGlyph : PauseGlyph;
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
        <Glyph size={glyphSize} />
      )}
    </Pressable>
  );
}
