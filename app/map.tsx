import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MapScreen } from '@/components/map/MapScreen';

export default function MapRoute(): ReactElement {
  const { destinationId, sightId, placeId } = useLocalSearchParams<Record<string, string>>();
  return <MapScreen destinationId={destinationId} sightId={sightId} placeId={placeId} />;
}
