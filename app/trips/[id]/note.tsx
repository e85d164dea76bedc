import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoteScreen } from '@/components/trips/NoteScreen';
import { TripRoute } from '@/components/trips/TripRoute';

export default function NoteRoute(): ReactElement {
  const { itemId } = useLocalSearchParams();
  return (
    <TripRoute>
      {({ items }) => {
        const item = items.find(({ id }) => id === itemId);
        return item && <NoteScreen item={item} />;
      }}
    </TripRoute>
  );
}
