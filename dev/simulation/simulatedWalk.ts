import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Coordinate, getDistanceM, WALKING_SPEED_MPS } from '@ambavi/contract';

import type { Stores } from '@/store';

import type { SimulatedLocation } from './simulatedLocation';
import type { SwitchStore } from './switches';
import { createWalkPath } from './walkPath';

export interface WalkState {
  /** `unavailable` while no tour session runs. */
  status: 'unavailable' | 'ready' | 'walking' | 'paused' | 'finished';
}

export interface SimulatedWalk {
  store: StoreApi<WalkState>;
  /** Walks the running tour from its start, or from where the walk was paused. */
  start(): void;
  pause(): void;
}

const TICK_INTERVAL_MS = 250;
const SPEED_MPS = { walk: WALKING_SPEED_MPS, drive: 14 };

export function createSimulatedWalk(
  stores: Stores,
  location: SimulatedLocation,
  switches: SwitchStore,
): SimulatedWalk {
  const store = createStore<WalkState>(() => ({
    status: stores.tourSession.getState().session ? 'ready' : 'unavailable',
  }));
  let tickInterval: ReturnType<typeof setInterval> | undefined;
  let path: Coordinate[] = [];
  let pathIndex = 0;
  let unspentDistanceM = 0;

  function stopTicks(status: WalkState['status']): void {
    clearInterval(tickInterval);
    store.setState({ status });
  }

  /** Reports every point passed, so that a high speed triggers the same stops as a low one. */
  function advance(distanceM: number): void {
    unspentDistanceM += distanceM;
    while (store.getState().status === 'walking') {
      const point = path[pathIndex];
      if (!point) return stopTicks('finished');
      const stepM = getDistanceM(path[pathIndex - 1] ?? point, point);
      if (stepM > unspentDistanceM) return;
      unspentDistanceM -= stepM;
      pathIndex += 1;
      location.moveTo(point);
    }
  }

  stores.tourSession.subscribe(({ session }, previous) => {
    if (session?.startedAt === previous.session?.startedAt) return;
    stopTicks(session ? 'ready' : 'unavailable');
    if (previous.session) location.resetPosition();
  });

  return {
    store,
    start() {
      const { catalogue } = stores.catalogue.getState();
      const tourId = stores.tourSession.getState().session?.tourId;
      const tour = catalogue.tours.get(tourId ?? '');
      if (!tour) throw new Error(`cannot simulate the walk: the session's tourId is ${tourId}`);
      if (store.getState().status !== 'paused') {
        const stops = tour.stopIds.flatMap((stopId) => catalogue.sights.get(stopId) ?? []);
        path = createWalkPath(tour.polyline, stops);
        pathIndex = 0;
        unspentDistanceM = 0;
      }
      stopTicks('walking');
      const tickDistanceM = (SPEED_MPS[tour.travelMode] * TICK_INTERVAL_MS) / 1000;
      tickInterval = setInterval(
        () => advance(tickDistanceM * switches.getState().walkSpeedFactor),
        TICK_INTERVAL_MS,
      );
      advance(0);
    },
    pause() {
      if (store.getState().status === 'walking') stopTicks('paused');
    },
  };
}
