import type { Coordinate } from '@ambavi/contract';

import { canReadPosition, type LocationAccess, type LocationFix } from '@/domain/location';
import { createEmitter } from '@/services/emitter';
import type { LocationService, TrackingNotification } from '@/services/location';

export interface FakeLocation extends LocationService {
  access: LocationAccess;
  /** What the permission dialog turns an `undetermined` access into. */
  accessAfterRequest: LocationAccess;
  watcherCount: number;
  /** `null` while tracking is off. */
  trackingNotification: TrackingNotification | null;
  isSampling(): boolean;
  /** Delivers one batch. Like a phone, it delivers nothing without access or while not sampling. */
  emitFixes(fixes: LocationFix[]): void;
  /** Delivers a fresh fix at `coordinate`, and repeats it whenever sampling starts. */
  moveTo(coordinate: Coordinate, accuracyM?: number): void;
}

const DEFAULT_ACCURACY_M = 8;

export function createFakeLocation(access: LocationAccess = 'granted'): FakeLocation {
  const batches = createEmitter<LocationFix[]>();
  let position: Omit<LocationFix, 'timestampMs'> | null = null;

  function emitPosition(): void {
    if (position) location.emitFixes([{ ...position, timestampMs: Date.now() }]);
  }

  function assertAccess(): void {
    if (canReadPosition(location.access)) return;
    throw new Error(`cannot sample location: access is "${location.access}"`);
  }

  const location: FakeLocation = {
    access,
    accessAfterRequest: 'granted',
    watcherCount: 0,
    trackingNotification: null,
    getAccess: async () => location.access,
    async requestAccess() {
      if (location.access === 'undetermined') location.access = location.accessAfterRequest;
      return location.access;
    },
    async startWatching() {
      assertAccess();
      location.watcherCount += 1;
      void Promise.resolve().then(emitPosition);
      return () => {
        location.watcherCount -= 1;
      };
    },
    async startTracking(notification) {
      assertAccess();
      location.trackingNotification = notification;
      void Promise.resolve().then(emitPosition);
    },
    async stopTracking() {
      location.trackingNotification = null;
    },
    subscribe: batches.subscribe,
    isSampling: () => location.watcherCount > 0 || location.trackingNotification !== null,
    emitFixes(fixes) {
      if (location.isSampling() && canReadPosition(location.access)) batches.emit(fixes);
    },
    moveTo({ lat, lng }, accuracyM = DEFAULT_ACCURACY_M) {
      position = { lat, lng, accuracyM };
      emitPosition();
    },
  };
  return location;
}
