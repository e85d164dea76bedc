import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { colors } from './tokens';

interface SliderProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  /** Called while the thumb moves. */
  onChange: (value: number) => void;
  /** Called when the thumb is released. */
  onComplete?: (value: number) => void;
}

export function Slider(props: SliderProps): ReactElement {
  return (
    <NativeSlider
      aria-label={props.label}
      aria-valuemin={props.minimum}
      aria-valuemax={props.maximum}
      aria-valuenow={Math.round(props.value)}
      value={props.value}
      minimumValue={props.minimum}
      maximumValue={props.maximum}
      step={props.step}
      onValueChange={props.onChange}
      onSlidingComplete={props.onComplete}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={{ height: 44 }}
    />
  );
}
