import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from './tokens';

/** Fades the lower part of the image under it into the background, so that a title is legible. */
export function Fade(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.clear, colors.scrim, colors.background]}
      locations={[0.45, 0.86, 1]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
