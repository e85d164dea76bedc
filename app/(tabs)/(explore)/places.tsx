import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlacesScreen } from '@/components/places/PlacesScreen';

export default function PlacesRoute(): ReactElement {
  const { destinationId } = useLocalSearchParams<{ destinationId: string }>();
  return <PlacesScreen destinationId={destinationId} />;
}
