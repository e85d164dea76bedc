import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ColorName } from './tokens';

/** Stands where a row's thumbnail would, for a record without an image. */
export function IconTile({ icon, color }: { icon: IconName; color?: ColorName }): ReactElement {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-thumbnail bg-control">
      <Icon name={icon} size={22} color={color ?? 'muted'} />
    </View>
  );
}
