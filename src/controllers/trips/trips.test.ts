import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApp } from '@/createApp';
import { createCatalogue } from '@/domain/catalogue';
import { removeItem } from '@/domain/trips/edits';
import { createLegs, getLegEnds } from '@/domain/trips/legs';
import { findStops } from '@/domain/trips/stops';
import { createTestTrip, getIdsByDay } from '@/domain/trips/testing/trips';

import { FIXED_RECORDS } from '../../../dev/fakes/catalogue/fixedRecords';
import { createHeadlessServices } from '../../../dev/fakes/createHeadlessServices';
import { createErrorResponse, createJsonResponse } from '../../../dev/fakes/responses';
import storedLegs from './fixtures/tripLegs.v1.json';
import storedTrips from './fixtures/trips.v1.json';
import { fetchMissingRoutes } from './legRoutes';
import { proposeShorterOrder, ROUTE_CHECK_TIMEOUT_MS } from './shorterOrder';
import { createTrip, deleteTrip, editTrip } from './tripCommands';

const catalogue = createCatalogue(FIXED_RECORDS);
const DETAILS = { name: ' Summer ', startDate: '2027-06-01', endDate: '2027-06-03' };
const TBILISI_IDS = [
  'metekhi',
  'abanotubani',
  'narikala',
  'great-synagogue',
  'sameba',
  'dry-bridge',
];

async function launchApp(services = createHeadlessServices()) {
  const app = await createApp(services);
  await expect.poll(() => app.stores.catalogue.getState().isLoaded).toBe(true);
  return app;
}

function createLegEnds(sightIds) {
  return getLegEnds(findStops(catalogue, createTestTrip([sightIds]).items));
}

function countRouteRequests({ services }) {
  return services.faults.requests.filter(({ path }) => path === '/route').length;
}

describe('storage', () => {
  async function launchWithFixtures() {
    const services = createHeadlessServices();
    services.storage.values.set('trips', JSON.stringify(storedTrips));
    services.storage.values.set('tripLegs', JSON.stringify(storedLegs));
    return launchApp(services);
  }

  it('opens version 1 of the trips', async () => {
    const { stores } = await launchWithFixtures();

    expect(stores.trips.getState()).toEqual(storedTrips.state);
  });

  it('opens version 1 of the legs', async () => {
    const { stores } = await launchWithFixtures();
    const stops = findStops(catalogue, stores.trips.getState().trips[0].items);

    expect(createLegs(stops, stores.tripLegs.getState().routesByLegKey)).toMatchObject([
      { distanceM: 233, durationMin: 3, isApproximate: false },
    ]);
  });

  it.each(['settings', 'tripLegs'])('keeps the trips when %s is corrupt', async (key) => {
    const app = await launchApp();
    const trip = createTrip(app.stores, DETAILS, [{ refType: 'sight', refId: 'metekhi' }]);
    await app.stores.trips.flush();
    app.services.storage.values.set(key, '{"version":');

    const { stores } = await launchApp(createHeadlessServices({ restartFrom: app.services }));

    expect(stores.trips.getState().trips).toEqual([trip]);
  });
});

describe('commands', () => {
  it('creates a trip with a trimmed name and the known refs on day 1', async () => {
    const { stores } = await launchApp();
    const refs = ['metekhi', 'unknown'].map((refId) => ({ refType: 'sight', refId }));

    const trip = createTrip(stores, DETAILS, refs);

    expect([trip.name, getIdsByDay(trip)]).toEqual(['Summer', [['metekhi'], [], []]]);
  });

  it('stores nothing for invalid details', async () => {
    const { stores } = await launchApp();

    createTrip(stores, { ...DETAILS, endDate: '2027-05-01' }, []);

    expect(stores.trips.getState().trips).toEqual([]);
  });

  it('refuses an edit of a deleted trip', async () => {
    const { stores } = await launchApp();
    const { id } = createTrip(stores, DETAILS, []);
    deleteTrip(stores, id);

    expect(editTrip(stores, id, (trip) => removeItem(trip, 'item'))).toEqual({
      reason: 'conflict',
    });
  });
});

describe('routes', () => {
  const tenLegs = createLegEnds([...TBILISI_IDS, ...TBILISI_IDS.toReversed().slice(1)]);

  it('requests each leg once', async () => {
    const app = await launchApp();

    await fetchMissingRoutes(app, [...tenLegs, ...tenLegs]);
    await fetchMissingRoutes(app, tenLegs);

    expect(countRouteRequests(app)).toBe(10);
  });

  it("requests no leg beyond the router's range", async () => {
    const app = await launchApp();

    await fetchMissingRoutes(app, createLegEnds(['metekhi', 'piazza']));

    expect(countRouteRequests(app)).toBe(0);
  });

  it.each([
    [404, 10],
    [500, 8],
  ])('after status %i has made %i of 10 requests', async (status, requestCount) => {
    const app = await launchApp();
    app.services.faults.interceptRequest = () => createErrorResponse(status, 'no route');

    await fetchMissingRoutes(app, tenLegs);

    expect(countRouteRequests(app)).toBe(requestCount);
  });
});

describe('a shorter order', () => {
  const trip = createTestTrip([['metekhi', 'narikala', 'withdrawn', 'abanotubani']]);

  it('leaves out an unavailable item', async () => {
    const { toIds } = await proposeShorterOrder(await launchApp(), trip, 0);

    expect(toIds).toEqual(['metekhi', 'abanotubani', 'narikala']);
  });

  it('is proposed on straight lines when the router hangs', async () => {
    const app = await launchApp();
    app.services.faults.routerMode = 'timeout';
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());

    const proposal = proposeShorterOrder(app, trip, 0);
    await vi.advanceTimersByTimeAsync(ROUTE_CHECK_TIMEOUT_MS);

    expect((await proposal).toIds).toEqual(['metekhi', 'abanotubani', 'narikala']);
  });

  it('is dropped when its routes are longer than the current ones', async () => {
    const app = await launchApp();
    await fetchMissingRoutes(app, createLegEnds(['metekhi', 'narikala', 'abanotubani']));
    app.services.faults.interceptRequest = () =>
      createJsonResponse({ distanceM: 2000, durationS: 1500, polyline: '' });

    expect(await proposeShorterOrder(app, trip, 0)).toBeNull();
  });
});
