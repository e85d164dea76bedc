import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SightsScreen } from '@/components/guide/SightsScreen';

export default function SightsRoute(): ReactElement {
  const { destinationId } = useLocalSearchParams<{ destinationId: string }>();
  return <SightsScreen destinationId={destinationId} />;
}
