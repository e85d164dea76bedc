import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/design-system';
import type { ColorName } from '@/design-system/tokens';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

import type { Pin, PinStyle } from './pins';

const PIN_STYLES: Record<PinStyle, { className: string; color: ColorName; zIndex: number }> = {
  place: { className: 'h-6 w-6 border-background bg-selected', color: 'text', zIndex: 1 },
  sight: { className: 'h-7 w-7 border-background bg-text', color: 'background', zIndex: 2 },
  reached: { className: 'h-7 w-7 border-muted/60 bg-player', color: 'body', zIndex: 3 },
  stop: { className: 'h-8 w-8 border-background bg-text', color: 'background', zIndex: 4 },
  current: { className: 'h-10 w-10 border-background bg-accent', color: 'background', zIndex: 5 },
};

export const PinMarker = memo(function PinMarker({ pin }: { pin: Pin }): ReactElement {
  const { map } = useApp().services;
  const { localize } = useTranslator();
  const { className, color, zIndex } = PIN_STYLES[pin.pinStyle];
  const name = localize(pin.name);
  return (
    <map.Marker
      key={`${pin.pinStyle}:${pin.number}`}
      coordinate={pin}
      zIndex={zIndex}
      accessibilityLabel={pin.number ? `${pin.number}. ${name}` : name}
      onPress={pin.onPress}
    >
      <View className="h-11 w-11 items-center justify-center">
        <View className={`items-center justify-center rounded-full border-2 ${className}`}>
          {pin.icon ? (
            <Icon name={pin.icon} size={pin.pinStyle === 'current' ? 18 : 12} color={color} />
          ) : (
            <AppText variant="caption" weight="bold" color={color} maxFontSizeMultiplier={1}>
              {pin.number}
            </AppText>
          )}
        </View>
      </View>
    </map.Marker>
  );
});
