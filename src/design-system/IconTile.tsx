import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const BACKGROUNDS = {
  muted: 'bg-control',
  body: 'bg-selected/70',
  position: 'bg-position/15',
  warning: 'bg-warning/15',
  error: 'bg-error/15',
};

interface IconTileProps {
  icon: IconName;
  /** The icon's colour, which also tints the tile. */
  color?: keyof typeof BACKGROUNDS;
}

/** Stands where a row's thumbnail would, for a record without an image. */
export function IconTile({ icon, color = 'muted' }: IconTileProps): ReactElement {
  const sizeClassName = useIsNarrowWindow() ? 'h-11 w-11' : 'h-14 w-14';
  return (
    <View
      className={`${sizeClassName} items-center justify-center rounded-thumbnail ${BACKGROUNDS[color]}`}
    >
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}
