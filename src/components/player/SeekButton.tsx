import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText, Icon } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

const SEEK_STEP_S = 15;

interface SeekButtonProps {
  direction: 'back' | 'forward';
  isDisabled?: boolean;
}

export function SeekButton({ direction, isDisabled = false }: SeekButtonProps): ReactElement {
  const { stores, controllers } = useApp();
  const { t } = useTranslator();
  const isBack = direction === 'back';
  const offsetS = isBack ? -SEEK_STEP_S : SEEK_STEP_S;
  return (
    <Pressable
      role="button"
      aria-label={t(isBack ? 'player.seekBack' : 'player.seekForward')}
      disabled={isDisabled}
      onPress={() => controllers.playback.seekTo(stores.player.getState().positionS + offsetS)}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={isBack ? 'rotate-ccw' : 'rotate-cw'} size={32} />
      <AppText
        variant="micro"
        color="text"
        maxFontSizeMultiplier={1}
        className="absolute pt-1"
        style={{ fontSize: 9 }}
      >
        {SEEK_STEP_S}
      </AppText>
    </Pressable>
  );
}
