import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

// The library's own background and handle carry English accessibility labels.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-sheet border-t border-border bg-surface"
    />
  );
}

export function SheetHandle(): ReactElement {
  return <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-muted/50" />;
}
