import type { LocationObject, LocationTaskOptions } from 'expo-location';
import { AppState, Platform } from 'react-native';

import type { Coordinate } from '@ambavi/contract';

// Stands in for expo-location and expo-task-manager 57, following their native modules.

type TaskExecutor = (body: { data: unknown; error: unknown }) => Promise<void>;

const isIos = Platform.OS === 'ios';
const executors = new Map<string, TaskExecutor>();

function createInitialState() {
  return {
    status: 'granted' as 'granted' | 'denied' | 'undetermined',
    canAskAgain: false,
    isPrecise: true,
    areServicesEnabled: true,
    tasks: new Map<string, LocationTaskOptions>(),
    watchers: new Set<(location: LocationObject) => void>(),
  };
}

export const locationMock = createInitialState();

export function resetLocationMock() {
  Object.assign(locationMock, createInitialState());
}

export async function runLocationTasks(body: Parameters<TaskExecutor>[0]) {
  for (const taskName of locationMock.tasks.keys()) await executors.get(taskName)!(body);
}

/** Watchers receive nothing in the background; registered tasks always do. */
export async function deliverPositions(...coordinates: Coordinate[]) {
  const locations = coordinates.map(({ lat, lng }) => ({
    coords: { latitude: lat, longitude: lng, accuracy: 8 },
    timestamp: Date.now(),
  })) as LocationObject[];
  if (AppState.currentState !== 'background') {
    for (const watcher of locationMock.watchers) locations.forEach((location) => watcher(location));
  }
  await runLocationTasks({ data: { locations }, error: null });
}

export const Accuracy = { Highest: 5 };
export const PermissionStatus = { DENIED: 'denied', UNDETERMINED: 'undetermined' };

export function defineTask(taskName: string, executor: TaskExecutor) {
  executors.set(taskName, executor);
}

export async function hasServicesEnabledAsync() {
  return locationMock.areServicesEnabled;
}

export async function getForegroundPermissionsAsync() {
  const { status, canAskAgain, isPrecise, areServicesEnabled } = locationMock;
  if (isIos)
    return {
      status: areServicesEnabled ? status : 'denied',
      canAskAgain,
      ios: { accuracy: isPrecise ? 'full' : 'reduced' },
    };
  const grantedAccuracy = isPrecise ? 'fine' : 'coarse';
  return {
    status,
    canAskAgain,
    android: { accuracy: status === 'granted' ? grantedAccuracy : 'none' },
  };
}

export async function requestForegroundPermissionsAsync() {
  if (locationMock.status === 'undetermined') locationMock.status = 'granted';
  return getForegroundPermissionsAsync();
}

export async function watchPositionAsync(
  _options: unknown,
  watcher: (location: LocationObject) => void,
) {
  locationMock.watchers.add(watcher);
  return { remove: () => locationMock.watchers.delete(watcher) };
}

export async function startLocationUpdatesAsync(taskName: string, options: LocationTaskOptions) {
  if (locationMock.status !== 'granted') throw new Error('no foreground permission');
  if (!isIos && !options.foregroundService) throw new Error('no background permission');
  if (!isIos && AppState.currentState === 'background')
    throw new Error('cannot start a service in the background');
  locationMock.tasks.set(taskName, options);
}

export async function hasStartedLocationUpdatesAsync(taskName: string) {
  return locationMock.tasks.has(taskName);
}

export async function stopLocationUpdatesAsync(taskName: string) {
  if (!locationMock.tasks.delete(taskName)) throw new Error(`task "${taskName}" not found`);
}
