import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewTripScreen } from '@/components/trips/NewTripScreen';
import { parseRefKeys } from '@/domain/trips/trip';

export default function NewTripRoute(): ReactElement {
  const { items = '' } = useLocalSearchParams();
  return <NewTripScreen refs={parseRefKeys(String(items))} />;
}
