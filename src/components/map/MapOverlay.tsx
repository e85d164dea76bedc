import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface MapOverlayProps {
  topLeft: ReactNode;
  topRight?: ReactNode;
  banners?: ReactNode;
  onBannersHeightChange?: (height: number) => void;
  /** Round buttons, stacked in the bottom right corner above `bottomInset`. */
  buttons: ReactNode;
  bottomInset: number;
}

/** The controls over a full-screen map. */
export function MapOverlay(props: MapOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 gap-2 px-3"
      style={{ paddingTop: insets.top + 12, paddingBottom: props.bottomInset + 12 }}
    >
      <View pointerEvents="box-none" className="flex-row justify-between gap-3">
        {props.topLeft}
        {props.topRight}
      </View>
      <View
        className="gap-2"
        onLayout={({ nativeEvent }) => props.onBannersHeightChange?.(nativeEvent.layout.height)}
      >
        {props.banners}
      </View>
      <View className="mt-auto gap-2 self-end">{props.buttons}</View>
    </View>
  );
}
