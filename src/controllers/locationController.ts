import { canReadPosition, type LocationAccess, type LocationFix } from '@/domain/location';
import type { TrackingNotification } from '@/services/location';

import type { ControllerContext } from './context';

/** Location services can be switched off from a system panel, which sends the app no event. */
const ACCESS_POLL_INTERVAL_MS = 5000;

export interface LocationController {
  requestAccess(): Promise<void>;
  /** Samples in the foreground until the returned function is called. */
  retainSampling(): () => void;
  /** Samples in the background too, while access allows it. `null` stops that. */
  setTracking(notification: TrackingNotification | null): void;
}

export function createLocationController({
  services: { location, lifecycle },
  stores,
}: ControllerContext): LocationController {
  let retainCount = 0;
  let trackingNotification: TrackingNotification | null = null;
  /** `unknown` when the system may have kept or stopped the task without the app's knowledge. */
  let trackingState: 'unknown' | 'on' | 'off' = 'unknown';
  let stopWatching: (() => void) | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let lastUpdate = Promise.resolve();

  function setAccess(access: LocationAccess): void {
    if (access === stores.location.getState().access) return;
    stores.location.setState(canReadPosition(access) ? { access } : { access, fix: null });
  }

  async function updateTracking(): Promise<void> {
    if (!trackingNotification || stores.location.getState().access !== 'granted') {
      if (trackingState !== 'off') await location.stopTracking();
      trackingState = 'off';
    } else if (trackingState !== 'on' && lifecycle.isForeground()) {
      await location.startTracking(trackingNotification);
      trackingState = 'on';
    }
  }

  async function updateWatching(): Promise<void> {
    const shouldWatch =
      retainCount > 0 &&
      trackingState !== 'on' &&
      lifecycle.isForeground() &&
      canReadPosition(stores.location.getState().access);
    if (shouldWatch) {
      stopWatching ??= await location.startWatching();
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  async function updateAccess(): Promise<void> {
    setAccess(await location.getAccess());
  }

  async function updateSampling(): Promise<void> {
    clearTimeout(pollTimer);
    // A step that the system refuses does not block the others, and the next poll repeats it.
    for (const step of [updateAccess, updateTracking, updateWatching]) {
      await step().catch(() => undefined);
    }
    if (lifecycle.isForeground() && (retainCount > 0 || trackingNotification)) {
      pollTimer = setTimeout(scheduleUpdate, ACCESS_POLL_INTERVAL_MS);
    }
  }

  function scheduleUpdate(): void {
    lastUpdate = lastUpdate.then(updateSampling);
  }

  function storeNewestFix(fixes: LocationFix[]): void {
    const [fix] = [...fixes].sort((first, second) => second.timestampMs - first.timestampMs);
    if (fix) stores.location.setState({ fix });
  }

  location.subscribe(storeNewestFix);
  lifecycle.subscribe((isForeground) => {
    // Android stops the location service when the app is swiped away, even if audio keeps it alive.
    if (isForeground && trackingState === 'on') trackingState = 'unknown';
    scheduleUpdate();
  });

  return {
    async requestAccess() {
      setAccess(await location.requestAccess());
      scheduleUpdate();
    },

    retainSampling() {
      retainCount += 1;
      scheduleUpdate();
      return () => {
        retainCount -= 1;
        scheduleUpdate();
      };
    },

    setTracking(notification) {
      trackingNotification = notification;
      scheduleUpdate();
    },
  };
}
