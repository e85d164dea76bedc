import { expect, it } from 'vitest';

import { createHeadlessServices } from '../../dev/fakes/createHeadlessServices';
import entitlements from './fixtures/entitlements.v1.json';
import playbackLog from './fixtures/playbackLog.v1.json';
import settings from './fixtures/settings.v1.json';
import tourSession from './fixtures/tourSession.v1.json';
import trips from '../controllers/trips/fixtures/trips.v1.json';
import { openStores } from './index';

function createServices(valuesByKey = {}) {
  const services = createHeadlessServices();
  services.storage.values = new Map(Object.entries(valuesByKey));
  return services;
}

it.each(Object.entries({ entitlements, playbackLog, settings, tourSession }))(
  'opens version 1 of "%s" whole',
  async (key, fixture) => {
    const stores = await openStores(createServices({ [key]: JSON.stringify(fixture) }));

    expect(stores[key].getState()).toEqual(fixture.state);
  },
);

it('keeps trips and Entitlements when the settings are corrupt', async () => {
  const stores = await openStores(
    createServices({
      settings: '{"ver',
      entitlements: JSON.stringify(entitlements),
      trips: JSON.stringify(trips),
    }),
  );

  expect(stores.entitlements.getState()).toEqual(entitlements.state);
  expect(stores.trips.getState()).toEqual(trips.state);
});

it('keeps each corrupt value under a backup key of its own', async () => {
  const services = createServices({ settings: 'second', 'settings.backup.1': 'first' });

  await openStores(services);

  expect(services.storage.values.get('settings.backup.1')).toBe('first');
  expect(services.storage.values.get('settings.backup.2')).toBe('second');
});

it('leaves a corrupt value in place when its backup cannot be written', async () => {
  const services = createServices({ settings: 'corrupt' });
  services.storage.isFailingWrites = true;
  const stores = await openStores(services);
  services.storage.isFailingWrites = false;

  stores.settings.setState({ radiusM: 90 });
  await stores.settings.flush();

  expect(services.storage.values.get('settings')).toBe('corrupt');
});

it('never overwrites the value of a newer version', async () => {
  const newerValue = JSON.stringify({ version: 2, state: {} });
  const services = createServices({ settings: newerValue });
  const stores = await openStores(services);

  stores.settings.setState({ radiusM: 90 });

  expect(await stores.settings.flush()).toBe(false);
  expect(services.storage.values.get('settings')).toBe(newerValue);
});

it('reports a failed write', async () => {
  const services = createServices();
  const stores = await openStores(services);
  services.storage.isFailingWrites = true;

  stores.settings.setState({ radiusM: 90 });
  await stores.settings.flush();

  expect(stores.storageIssues.getState().settings).toBe('writeFailed');
});
