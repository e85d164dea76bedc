import type { ReactElement } from 'react';

import { AddStopsScreen } from '@/components/trips/AddStopsScreen';
import { TripRoute } from '@/components/trips/TripRoute';

export default function AddStopsRoute(): ReactElement {
  return (
    <TripRoute>{(trip, dayIndex) => <AddStopsScreen trip={trip} dayIndex={dayIndex} />}</TripRoute>
  );
}
