import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TipsScreen } from '@/components/guide/TipsScreen';

export default function TipsRoute(): ReactElement {
  const { destinationId } = useLocalSearchParams<{ destinationId: string }>();
  return <TipsScreen destinationId={destinationId} />;
}
