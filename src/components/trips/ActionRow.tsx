import type { ReactElement } from 'react';

import { AppText, Icon, type IconName, Row } from '@/design-system';

interface ActionRowProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** One entry of a sheet's menu. */
export function ActionRow({ icon, label, isDestructive, onPress }: ActionRowProps): ReactElement {
  const color = isDestructive ? 'error' : 'text';
  return (
    <Row
      leading={<Icon name={icon} color={color} />}
      title={
        <AppText variant="row" color={color}>
          {label}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
