import './testing/mockExpoModules';

import { nativeLocation } from './nativeLocation';
import { deliverPositions, locationMock, runLocationTasks } from './testing/expoLocationMock';

const NOTIFICATION = { title: 'Old Tbilisi', body: 'Tour in progress' };
const POSITION = { lat: 41.69, lng: 44.81 };

it.each([
  [{}, 'granted'],
  [{ isPrecise: false }, 'approximate'],
  [{ status: 'denied' }, 'denied'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'undetermined' }, 'undetermined'],
  [{ areServicesEnabled: false }, 'servicesDisabled'],
])('reads %j as %s', async (state, expectedAccess) => {
  Object.assign(locationMock, state);

  expect(await nativeLocation.getAccess()).toBe(expectedAccess);
});

it('returns the access that the permission dialog gave', async () => {
  Object.assign(locationMock, { status: 'undetermined', isPrecise: false });

  expect(await nativeLocation.requestAccess()).toBe('approximate');
});

it('reports watched positions until watching stops', async () => {
  const listener = jest.fn();
  nativeLocation.subscribe(listener);
  const stopWatching = await nativeLocation.startWatching();

  await deliverPositions(POSITION);
  stopWatching();
  await deliverPositions(POSITION);

  expect(listener.mock.calls).toEqual([
    [[{ ...POSITION, accuracyM: 8, timestampMs: expect.any(Number) }]],
  ]);
});

it('tracks without automatic pauses or a distance filter', async () => {
  await nativeLocation.startTracking(NOTIFICATION);

  expect([...locationMock.tasks.values()]).toMatchObject([
    {
      pausesUpdatesAutomatically: false,
      distanceInterval: 0,
      foregroundService: { notificationTitle: 'Old Tbilisi', killServiceOnDestroy: true },
    },
  ]);
});

it('ignores a task run that carries an error and no data', async () => {
  const listener = jest.fn();
  nativeLocation.subscribe(listener);
  await nativeLocation.startTracking(NOTIFICATION);

  await runLocationTasks({ data: null, error: { code: 0 } });

  expect(listener).not.toHaveBeenCalled();
});

it('accepts a stop while tracking is off', async () => {
  await expect(nativeLocation.stopTracking()).resolves.toBeUndefined();
});
