import { useEffect, useEffectEvent, useMemo } from 'react';

import type { Destination } from '@ambavi/contract';

import { fetchMissingRoutes } from '@/controllers/trips/legRoutes';
import { createLegs, getLegEnds, getLegKey, type Leg } from '@/domain/trips/legs';
import { findStops, type Stop } from '@/domain/trips/stops';
import { getDayItems, getDays, type Trip, type TripItem } from '@/domain/trips/trip';

import { useApp } from './useApp';
import { useAppStore } from './useAppStore';
import { useCatalogue } from './useCatalogue';
import { useIsOnline } from './useIsOnline';

export interface TripDay {
  items: TripItem[];
  stops: Stop[];
  legs: Leg[];
  /** Whose map shows the day: that of its last stop, where the traveller ends up. */
  destination: Destination | undefined;
}

/** A leg is a straight line until its route is stored. */
export function useTripDay(trip: Trip, dayIndex: number): TripDay {
  const catalogue = useCatalogue();
  const routes = useAppStore('tripLegs', (state) => state.routesByLegKey);
  return useMemo(() => {
    const items = getDayItems(trip, dayIndex);
    const stops = findStops(catalogue, items);
    const destination = catalogue.destinations.get(stops.at(-1)?.record.destinationId ?? '');
    return { items, stops, legs: createLegs(stops, routes), destination };
  }, [trip, dayIndex, catalogue, routes]);
}

/** Stores the routes of the visible day, then of the others, so that every day works offline. */
export function useTripRouteSync(trip: Trip, visibleDayIndex: number): void {
  const app = useApp();
  const catalogue = useCatalogue();
  const isOnline = useIsOnline();
  const legs = [getDayItems(trip, visibleDayIndex), ...getDays(trip)].flatMap((items) =>
    getLegEnds(findStops(catalogue, items)),
  );
  const legKeys = legs.map(getLegKey).join();
  const fetchRoutes = useEffectEvent((signal: AbortSignal) =>
    fetchMissingRoutes(app, legs, signal),
  );

  useEffect(() => {
    const abortController = new AbortController();
    void fetchRoutes(abortController.signal);
    return () => abortController.abort();
  }, [legKeys, isOnline]);
}
