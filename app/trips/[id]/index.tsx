import type { ReactElement } from 'react';

import { TripEditorScreen } from '@/components/trips/TripEditorScreen';
import { TripRoute } from '@/components/trips/TripRoute';

export default function TripEditorRoute(): ReactElement {
  return (
    <TripRoute>
      {(trip, dayIndex) => <TripEditorScreen trip={trip} dayIndex={dayIndex} />}
    </TripRoute>
  );
}
