import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { findDayIndex, getDayCount, getLocalDate, type Trip } from '@/domain/trips/trip';
import { useTrip } from '@/hooks/useTrips';

interface TripRouteProps {
  /** Returns nothing when another of the route's parameters is unknown. */
  children: (trip: Trip, dayIndex: number) => ReactElement | undefined;
}

/** Resolves the route's `id` and `dayIndex`. The day defaults to today, or else to the first. */
export function TripRoute({ children }: TripRouteProps): ReactElement | null {
  const { id, dayIndex = '' } = useLocalSearchParams<{ id: string; dayIndex?: string }>();
  const trip = useTrip(id);
  const [initialTripId] = useState(trip?.id);
  // A deleted trip's screen stays mounted during its closing transition.
  if (!trip) return initialTripId === id ? null : <NotFoundScreen />;
  const requestedDayIndex = /^\d+$/.test(dayIndex)
    ? Number(dayIndex)
    : findDayIndex(trip, getLocalDate(new Date()));
  return children(trip, Math.min(requestedDayIndex, getDayCount(trip) - 1)) ?? <NotFoundScreen />;
}
