import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { Switches, SwitchStore } from '../simulation/switches';
import { DebugButton } from './DebugButton';

interface SwitchRowProps<Name extends keyof Switches> {
  switches: SwitchStore;
  name: Name;
  title: string;
  options: [value: Switches[Name], label: string][];
}

export function SwitchRow<Name extends keyof Switches>({
  switches,
  name,
  title,
  options,
}: SwitchRowProps<Name>): ReactNode {
  const currentValue = useStore(switches, (state) => state[name]);
  return (
    <View className="gap-2">
      <Text className="text-sm text-muted">{title}</Text>
      <View className="flex-row flex-wrap gap-2">
        {options.map(([value, label]) => (
          <DebugButton
            key={label}
            label={label}
            accessibilityLabel={`${title}: ${label}`}
            isHighlighted={value === currentValue}
            onPress={() => switches.setState({ [name]: value })}
          />
        ))}
      </View>
    </View>
  );
}
