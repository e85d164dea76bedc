import type { ReactElement } from 'react';

import { EditTripScreen } from '@/components/trips/EditTripScreen';
import { TripRoute } from '@/components/trips/TripRoute';

export default function EditTripRoute(): ReactElement {
  return <TripRoute>{(trip) => <EditTripScreen trip={trip} />}</TripRoute>;
}
