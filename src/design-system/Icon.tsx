import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { type ColorName, colors } from './tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
