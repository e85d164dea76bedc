import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from './tokens';

/**
 * Darkens the lower part of the image under it, so that a title is legible. Unless `isPartial`
 * is set, the image's bottom edge disappears into the background.
 */
export function Fade({ isPartial = false }: { isPartial?: boolean }): ReactElement {
  return (
    <LinearGradient
      colors={[colors.clear, colors.scrim, isPartial ? colors.scrim : colors.background]}
      locations={isPartial ? [0.5, 0.88, 1] : [0.5, 0.84, 1]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
