import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_PT = 360;

/** True on a small phone or with large text, where decoration must give its space to labels. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_PT;
}
