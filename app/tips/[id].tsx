import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TipScreen } from '@/components/guide/TipScreen';

export default function TipRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TipScreen tipId={id} />;
}
