import type { ReactElement } from 'react';

import { Icon, type IconName, Row, Toggle } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';

interface ToggleRowProps {
  setting: 'autoPlay' | 'wifiOnly';
  icon: IconName;
  title: string;
  caption: string;
}

export function ToggleRow({ setting, icon, title, caption }: ToggleRowProps): ReactElement {
  const { settings } = useApp().stores;
  const isOn = useAppStore('settings', (state) => state[setting]);
  return (
    <Row
      leading={<Icon name={icon} color="muted" />}
      title={title}
      caption={caption}
      actions={
        <Toggle
          label={title}
          isOn={isOn}
          onChange={(value) => settings.setState({ [setting]: value })}
        />
      }
    />
  );
}
