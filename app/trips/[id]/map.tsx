import type { ReactElement } from 'react';

import { DayMapScreen } from '@/components/trips/DayMapScreen';
import { TripRoute } from '@/components/trips/TripRoute';

export default function DayMapRoute(): ReactElement {
  return (
    <TripRoute>{(trip, dayIndex) => <DayMapScreen trip={trip} dayIndex={dayIndex} />}</TripRoute>
  );
}
