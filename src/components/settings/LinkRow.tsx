import type { ReactElement } from 'react';

import { Icon, type IconName, Row } from '@/design-system';

interface LinkRowProps {
  icon: IconName;
  title: string;
  caption: string;
  /** It leaves the app. */
  isExternal?: boolean;
  onPress: () => void;
}

export function LinkRow({ icon, isExternal, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <Row
      leading={<Icon name={icon} color="muted" />}
      trailing={
        <Icon name={isExternal ? 'external-link' : 'chevron-right'} size={18} color="muted" />
      }
      {...rowProps}
    />
  );
}
