import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationAccess, LocationFix } from '@/domain/location';

import { createEmitter } from '../emitter';
import type { LocationService } from '../location';

const TASK_NAME = 'tour-location';

/** No distance filter: someone who stands at a stop still needs the more accurate fix that follows. */
const SAMPLING_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
} satisfies Location.LocationOptions;

const batches = createEmitter<LocationFix[]>();

function emitLocations(locations: Location.LocationObject[]): void {
  batches.emit(
    locations.map(({ coords, timestamp }) => ({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs: timestamp,
    })),
  );
}

// At module scope, because the library unregisters a task that is undefined when its event arrives.
// iOS runs the task with an error and no data when it loses the position.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
  if (data?.locations) emitLocations(data.locations);
});

let hasRequestedAccess = false;

async function getAccess(): Promise<LocationAccess> {
  // First, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';
  const { status, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === Location.PermissionStatus.DENIED) {
    // Android also reports an expired "Only this time" grant as denied, so ask once per launch.
    return canAskAgain && !hasRequestedAccess ? 'undetermined' : 'denied';
  }
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const nativeLocation: LocationService = {
  getAccess,
  async requestAccess() {
    hasRequestedAccess = true;
    await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },
  async startWatching() {
    const subscription = await Location.watchPositionAsync(SAMPLING_OPTIONS, (location) =>
      emitLocations([location]),
    );
    return () => subscription.remove();
  },
  startTracking: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...SAMPLING_OPTIONS,
      // iOS otherwise pauses when the user stands still, and does not resume in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: true,
      },
    }),
  async stopTracking() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
  subscribe: batches.subscribe,
};
