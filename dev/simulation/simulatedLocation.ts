import type { Coordinate } from '@ambavi/contract';

import type { LocationAccess } from '@/domain/location';
import type { LocationService } from '@/services/location';

import { createFakeLocation } from '../fakes/fakeLocation';
import type { SwitchStore } from './switches';

export interface SimulatedLocation extends LocationService {
  /** Replaces the device's fixes with fixes at `coordinate`, until `resetPosition`. */
  moveTo(coordinate: Coordinate, accuracyM?: number): void;
  resetPosition(): void;
}

const FIX_INTERVAL_MS = 2000;
const APPROXIMATE_ACCURACY_M = 2000;

export function createSimulatedLocation(
  deviceLocation: LocationService,
  switches: SwitchStore,
): SimulatedLocation {
  const fakeLocation = createFakeLocation(switches.getState().locationAccess);
  let repeatInterval: ReturnType<typeof setInterval> | undefined;
  switches.subscribe(({ locationAccess }) => {
    fakeLocation.access = locationAccess;
  });

  function resetPosition(): void {
    clearInterval(repeatInterval);
    repeatInterval = undefined;
  }

  async function getAccess(): Promise<LocationAccess> {
    return fakeLocation.access === 'granted' ? deviceLocation.getAccess() : fakeLocation.access;
  }

  return {
    getAccess,
    async requestAccess() {
      switches.setState({ locationAccess: await fakeLocation.requestAccess() });
      return fakeLocation.access === 'granted' ? deviceLocation.requestAccess() : getAccess();
    },
    async startWatching() {
      const stopFunctions = await Promise.all([
        fakeLocation.startWatching(),
        deviceLocation.startWatching(),
      ]);
      return () => stopFunctions.forEach((stopWatching) => stopWatching());
    },
    async startTracking(notification) {
      await fakeLocation.startTracking(notification);
      await deviceLocation.startTracking(notification);
    },
    async stopTracking() {
      await fakeLocation.stopTracking();
      await deviceLocation.stopTracking();
    },
    subscribe(listener) {
      const unsubscribeFunctions = [
        fakeLocation.subscribe((fixes) => repeatInterval !== undefined && listener(fixes)),
        deviceLocation.subscribe((fixes) => {
          if (repeatInterval === undefined && fakeLocation.access === 'granted') listener(fixes);
        }),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    moveTo(coordinate, accuracyM) {
      const emitFix = (): void =>
        fakeLocation.moveTo(
          coordinate,
          fakeLocation.access === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
        );
      resetPosition();
      // The app ignores an old fix, so a standing user keeps reporting, as a receiver does.
      repeatInterval = setInterval(emitFix, FIX_INTERVAL_MS);
      emitFix();
    },
    resetPosition,
  };
}
