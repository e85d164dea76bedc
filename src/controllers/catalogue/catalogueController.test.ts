import { describe, expect, it, vi } from 'vitest';

import {
  advanceTime,
  createHeadlessServices,
  getCatalogue,
  installFakeTimers,
  launchApp,
  publishSight,
  restartApp,
} from '../downloads/testing/fakeApp';

installFakeTimers();

function renameMetekhi(app) {
  publishSight(app, 'metekhi', { name: { en: 'Renamed' } });
}

function getMetekhiName(app) {
  return getCatalogue(app).sights.get('metekhi').name.en;
}

function listQueries(app) {
  return app.services.faults.requests.map(({ url }) => new URL(url).search);
}

describe('launch', () => {
  it('has no catalogue after a fresh offline install', async () => {
    const app = await launchApp(createHeadlessServices({ connectionType: 'none' }));

    expect(app.stores.catalogue.getState()).toMatchObject({ isLoaded: false, isSyncing: false });
  });

  it('shows the cache while the server hangs, and marks it unreachable after 15 s', async () => {
    const services = createHeadlessServices({ restartFrom: (await launchApp()).services });
    services.faults.serverMode = 'hang';

    const app = await launchApp(services);
    expect(getCatalogue(app).tours.size).toBe(2);
    await advanceTime(15_000);

    expect(app.stores.connection.getState().isServerUnreachable).toBe(true);
  });

  it("asks for the changes since the server's cursor", async () => {
    const app = await restartApp(await launchApp());

    expect(listQueries(app)).toEqual(['?since=2026-01-01T00%3A00%3A00.000Z']);
  });

  it('asks for one full snapshot after an app upgrade', async () => {
    const services = createHeadlessServices({ restartFrom: (await launchApp()).services });
    services.device.appVersion = '1.1.0';

    const app = await launchApp(services);
    await app.catalogue.sync();

    expect(listQueries(app)).toEqual(['', expect.stringContaining('?since=')]);
  });
});

describe('responses', () => {
  it('applies changed and deleted records', async () => {
    const app = await launchApp();
    const noRecords = { destinations: [], tours: [], sights: [], places: [], tips: [] };
    const sight = { ...getCatalogue(app).sights.get('metekhi'), name: { en: 'Renamed' } };
    app.services.faults.interceptRequest = () =>
      Response.json({
        ...noRecords,
        sights: [sight],
        deletedIds: { ...noRecords, tips: ['paying'] },
        cursor: '2026-02-01T00:00:00.000Z',
        isFullSnapshot: false,
      });

    await app.catalogue.sync();

    expect(getMetekhiName(app)).toBe('Renamed');
    expect([...getCatalogue(app).tips.keys()]).toEqual(['tbilisi-metro']);
  });

  it('changes no store and writes no file when nothing has changed', async () => {
    const app = await launchApp();
    const listener = vi.fn();
    for (const store of Object.values(app.stores)) store.subscribe(listener);
    const write = vi.spyOn(app.services.files, 'write');

    await advanceTime(300_000);

    expect(listQueries(app)).toHaveLength(2);
    expect(listener).not.toHaveBeenCalled();
    expect(write).not.toHaveBeenCalled();
  });

  it('keeps the cache when a login page answers', async () => {
    const app = await launchApp();
    app.services.faults.interceptRequest = () => new Response('<html>'.padEnd(4096));

    await app.catalogue.sync();

    expect(app.stores.connection.getState().isServerUnreachable).toBe(true);
    expect(getCatalogue(await restartApp(app, 'none'))).toEqual(getCatalogue(app));
    expect(getCatalogue(app).tours.size).toBe(2);
  });

  it('keeps the cache when the server has never published', async () => {
    const app = await launchApp();
    const noRecords = { destinations: [], tours: [], sights: [], places: [], tips: [] };
    app.services.faults.interceptRequest = () =>
      Response.json({ ...noRecords, deletedIds: noRecords, cursor: null, isFullSnapshot: true });

    await app.catalogue.sync();

    expect(getCatalogue(app).tours.size).toBe(2);
  });

  it('drops one invalid record and accepts an unknown field', async () => {
    const app = await launchApp();
    const [firstTip, secondTip] = app.services.server.getRecords().tips;
    app.services.server.publish({
      tips: [
        { ...firstTip, category: 'unknown' },
        { ...secondTip, rating: 5 },
      ],
    });

    await app.catalogue.sync();

    expect([...getCatalogue(app).tips.values()]).toEqual([secondTip]);
  });
});

describe('automatic sync', () => {
  it('runs on reconnection', async () => {
    const app = await launchApp(createHeadlessServices({ connectionType: 'none' }));

    app.services.network.setConnectionType('cellular');
    await advanceTime();

    expect(app.stores.connection.getState().connectionType).toBe('cellular');
    expect(app.stores.catalogue.getState().isLoaded).toBe(true);
  });

  it('stops in the background and runs on return', async () => {
    const app = await launchApp();
    app.services.lifecycle.setForeground(false);
    renameMetekhi(app);
    await advanceTime(3_600_000);
    expect(listQueries(app)).toHaveLength(1);

    app.services.lifecycle.setForeground(true);
    await advanceTime();

    expect(getMetekhiName(app)).toBe('Renamed');
  });

  it('notices within 10 s that the server is back', async () => {
    const services = createHeadlessServices();
    services.faults.serverMode = 'error';
    const app = await launchApp(services);

    services.faults.serverMode = 'normal';
    await advanceTime(10_000);

    expect(app.stores.connection.getState().isServerUnreachable).toBe(false);
  });

  it('repeats after 15 s while a pack is unpublished', async () => {
    const services = createHeadlessServices();
    services.faults.interceptRequest = async ({ url }) => {
      const body = await (await services.server.fetch(url)).json();
      return Response.json({ ...body, tours: body.tours.map((tour) => ({ ...tour, packs: {} })) });
    };
    const app = await launchApp(services);
    services.faults.interceptRequest = null;
    renameMetekhi(app);

    await advanceTime(15_000);

    expect(getCatalogue(app).tours.get('old-tbilisi').packs.en).toBeDefined();
  });
});
