import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SightScreen } from '@/components/sight/SightScreen';

export default function SightRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SightScreen sightId={id} />;
}
