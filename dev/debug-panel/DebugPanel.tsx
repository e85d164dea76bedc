import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Simulation } from '../simulation/createSimulation';
import { DebugButton } from './DebugButton';
import { SwitchRow } from './SwitchRow';

interface DebugPanelProps {
  simulation: Simulation;
  onClose: () => void;
}

export function DebugPanel({
  simulation: { switches, billing },
  onClose,
}: DebugPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      aria-modal
      className="absolute inset-0 bg-surface"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center justify-between px-screen py-2">
        <Text role="heading" className="text-xl font-bold text-text">
          Debug panel
        </Text>
        <DebugButton label="Close" accessibilityLabel="Close debug panel" onPress={onClose} />
      </View>
      <ScrollView contentContainerClassName="gap-5 px-screen pb-8">
        <Text className="text-sm text-body">
          To simulate the walk, buy a tour (it costs nothing here) and tap Start tour. The control
          then appears at the top of the screen.
        </Text>
        <SwitchRow
          switches={switches}
          name="connectionType"
          title="Network"
          options={[
            ['device', 'Real'],
            ['wifi', 'Wi-Fi'],
            ['cellular', 'Cellular'],
            ['unknown', 'VPN'],
            ['none', 'Offline'],
          ]}
        />
        <SwitchRow
          switches={switches}
          name="locationAccess"
          title="Location permission"
          options={[
            ['granted', 'Granted'],
            ['undetermined', 'Not asked'],
            ['approximate', 'Approximate'],
            ['denied', 'Denied'],
            ['servicesDisabled', 'Services off'],
          ]}
        />
        <SwitchRow
          switches={switches}
          name="purchaseOutcome"
          title="Purchase outcome"
          options={[
            ['approve', 'Approve'],
            ['cancel', 'Cancel'],
            ['pending', 'Pending'],
            ['unavailable', 'Unavailable'],
            ['offline', 'Store offline'],
          ]}
        />
        <DebugButton
          label="Confirm pending purchases"
          onPress={() => void billing.confirmPendingPurchases()}
        />
        <SwitchRow
          switches={switches}
          name="freeSpace"
          title="Free space"
          options={[
            ['device', 'Real'],
            ['low', 'Too low'],
            ['full', 'Fills part-way'],
          ]}
        />
        <SwitchRow
          switches={switches}
          name="serverMode"
          title="Server"
          options={[
            ['normal', 'Normal'],
            ['slow', '3 s delay'],
            ['error', 'Error 500'],
            ['hang', 'No reply'],
          ]}
        />
        <SwitchRow
          switches={switches}
          name="packVersionOffset"
          title="Pack versions"
          options={[
            [0, 'As published'],
            [1, 'One higher'],
            [2, 'Two higher'],
          ]}
        />
        <SwitchRow
          switches={switches}
          name="routerMode"
          title="Router"
          options={[
            ['normal', 'Normal'],
            ['fixed', 'Fixed route'],
            ['timeout', 'Timeout'],
            ['error', 'Error 500'],
          ]}
        />
      </ScrollView>
    </View>
  );
}
