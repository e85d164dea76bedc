import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TourScreen } from '@/components/tour/TourScreen';

export default function TourRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TourScreen tourId={id} />;
}
