import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Simulation } from '../simulation/createSimulation';
import type { SimulatedWalk } from '../simulation/simulatedWalk';
import { DebugPanel } from './DebugPanel';
import { WalkBar } from './WalkBar';

interface DebugShellProps {
  simulation: Simulation;
  children: ReactNode;
}

/** Narrower than the screen margin, so it lies beside the app's controls and never over them. */
function PanelTab({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Open debug panel"
      onPress={onPress}
      className="absolute right-0 top-1/3 h-16 w-3.5 items-center justify-center rounded-l-lg bg-border opacity-80 active:opacity-100"
    >
      <View className="w-16 -rotate-90 items-center">
        <Text allowFontScaling={false} className="text-[10px] font-semibold text-body">
          Debug
        </Text>
      </View>
    </Pressable>
  );
}

/** Surrounds the app with the debug controls. The walk bar takes its own space above the app. */
export function DebugShell({ simulation, children }: DebugShellProps): ReactNode {
  const isHidden = useStore(simulation.switches, (state) => state.isPanelHidden);
  const [isOpen, setIsOpen] = useState(false);
  const [walk, setWalk] = useState<SimulatedWalk>();
  useEffect(() => void simulation.walk.then(setWalk), [simulation]);
  return (
    <SafeAreaProvider>
      {!isHidden && walk && <WalkBar walk={walk} switches={simulation.switches} />}
      <View className="flex-1">{children}</View>
      {!isHidden && !isOpen && <PanelTab onPress={() => setIsOpen(true)} />}
      {!isHidden && isOpen && (
        <DebugPanel simulation={simulation} onClose={() => setIsOpen(false)} />
      )}
    </SafeAreaProvider>
  );
}
