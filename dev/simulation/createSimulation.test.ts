import { encodePolyline, getDistanceM } from '@ambavi/contract';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { TOURS } from '../fakes/catalogue/fixedRecords';
import { SIGHTS } from '../fakes/catalogue/fixedSights';
import { createHeadlessServices } from '../fakes/createHeadlessServices';
import { createSimulation } from './createSimulation';
import { createSwitchStore, type Switches } from './switches';
import { createWalkPath } from './walkPath';

const tour = TOURS.oldTbilisi;

async function startSimulation(initialSwitches: Partial<Switches> = {}) {
  const device = createHeadlessServices();
  const simulation = createSimulation(device, createSwitchStore(initialSwitches));
  const app = await simulation.app;
  await vi.advanceTimersByTimeAsync(100);
  return { ...simulation, ...app, device, walk: await simulation.walk };
}

async function startTour(initialSwitches?: Partial<Switches>) {
  const simulation = await startSimulation(initialSwitches);
  await simulation.controllers.purchases.buy(tour.productId);
  simulation.controllers.tourSession.start(tour);
  await vi.advanceTimersByTimeAsync(100);
  return simulation;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([10, 5000])(
  'reaches every stop in order at %i times the walking speed',
  async (walkSpeedFactor) => {
    const { walk, stores } = await startTour({ walkSpeedFactor });

    walk.start();
    await vi.advanceTimersByTimeAsync(60_000);

    expect(stores.tourSession.getState().session?.reachedIds).toEqual(tour.stopIds);
    expect(walk.store.getState().status).toBe('finished');
  },
);

it('stays in place while the walk is paused', async () => {
  const { walk, stores } = await startTour();
  walk.start();

  walk.pause();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(stores.tourSession.getState().session?.reachedIds).toEqual(['metekhi']);
});

it("ignores the device's position during the walk", async () => {
  const { walk, stores, device } = await startTour();
  walk.start();

  device.location.moveTo(SIGHTS.narikala);

  expect(stores.tourSession.getState().session?.reachedIds).toEqual(['metekhi']);
});

it('ends the walk with the tour', async () => {
  const { walk, controllers } = await startTour();
  walk.start();

  controllers.tourSession.end();

  expect(walk.store.getState().status).toBe('unavailable');
});

it('steps aside to a stop that is far from the route', () => {
  const polyline = encodePolyline([SIGHTS.metekhi, SIGHTS.abanotubani]);

  const path = createWalkPath(polyline, [SIGHTS.synagogue]);

  expect(path.some((point) => getDistanceM(point, SIGHTS.synagogue) < 1)).toBe(true);
});

it('tells the app about a changed location permission', async () => {
  const { switches, stores } = await startSimulation();

  switches.setState({ locationAccess: 'denied' });
  await vi.advanceTimersByTimeAsync(100);

  expect(stores.location.getState().access).toBe('denied');
});

it('sends no request while the network switch is off', async () => {
  const { device, stores } = await startSimulation({ connectionType: 'none' });

  expect(stores.connection.getState().connectionType).toBe('none');
  expect(device.faults.requests).toEqual([]);
});

it('stays offline when the device is, whatever the switch says', async () => {
  const { device, stores } = await startSimulation({ connectionType: 'cellular' });

  device.network.setConnectionType('none');

  expect(stores.connection.getState().connectionType).toBe('none');
});

it.each(['low', 'full'] as const)(
  'fails a download for lack of storage when free space is %s',
  async (freeSpace) => {
    const { switches, controllers, stores } = await startSimulation();
    switches.setState({ freeSpace });

    controllers.downloads.start({ packType: 'guide', ownerId: 'tbilisi', lang: 'en' });
    await vi.advanceTimersByTimeAsync(1000);

    expect(Object.values(stores.packTransfers.getState().byKey)).toMatchObject([
      { state: 'failed', error: expect.stringMatching(/storage/i) },
    ]);
  },
);
