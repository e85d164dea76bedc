import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { SimulatedWalk } from '../simulation/simulatedWalk';
import type { SwitchStore } from '../simulation/switches';
import { DebugButton } from './DebugButton';

const SPEED_FACTORS = [1, 10, 40];
const LABELS = {
  ready: 'Simulate the walk',
  walking: 'Pause the walk',
  paused: 'Resume the walk',
  finished: 'Walk again',
};

export function WalkBar({
  walk,
  switches,
}: {
  walk: SimulatedWalk;
  switches: SwitchStore;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const status = useStore(walk.store, (state) => state.status);
  const walkSpeedFactor = useStore(switches, (state) => state.walkSpeedFactor);
  if (status === 'unavailable') return null;
  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      <View className="flex-row gap-1.5 px-2 py-1">
        <View className="flex-1">
          <DebugButton
            label={LABELS[status]}
            isHighlighted={status === 'ready'}
            onPress={status === 'walking' ? walk.pause : walk.start}
          />
        </View>
        {SPEED_FACTORS.map((factor) => (
          <DebugButton
            key={factor}
            label={`${factor}×`}
            accessibilityLabel={`Walk speed: ${factor}×`}
            isHighlighted={factor === walkSpeedFactor}
            onPress={() => switches.setState({ walkSpeedFactor: factor })}
          />
        ))}
      </View>
    </View>
  );
}
