import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DestinationScreen } from '@/components/destination/DestinationScreen';

export default function DestinationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DestinationScreen destinationId={id} />;
}
