import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import {
  createHeadlessServices,
  getCatalogue,
  installFakeTimers,
  launchApp,
  restartApp,
} from '../downloads/testing/fakeApp';

installFakeTimers();

const CURRENT_PATH = 'catalogue/current.json';

async function publishTipBody(app, text) {
  const [tip] = app.services.server.getRecords().tips;
  app.services.server.publish({ tips: [{ ...tip, body: { en: text } }] });
  await app.catalogue.sync();
}

function getTipBody(app) {
  return getCatalogue(app).tips.get('paying').body.en;
}

async function truncateCurrentFile({ services: { files } }) {
  await files.write(CURRENT_PATH, files.contents.get(CURRENT_PATH).slice(0, 1000));
}

it('loads a 3 MB catalogue after an offline restart', async () => {
  const app = await launchApp();
  await publishTipBody(app, 'a'.repeat(3_000_000));

  expect(getTipBody(await restartApp(app, 'none'))).toHaveLength(3_000_000);
});

it('loads the previous copy when the file is cut short', async () => {
  const app = await launchApp();
  await publishTipBody(app, 'second');
  await publishTipBody(app, 'third');

  await truncateCurrentFile(app);

  expect(getTipBody(await restartApp(app, 'none'))).toBe('second');
});

it('never replaces the previous copy with a corrupt file', async () => {
  const app = await launchApp();
  await publishTipBody(app, 'second');
  await truncateCurrentFile(app);

  const restartedApp = await restartApp(app);
  await truncateCurrentFile(restartedApp);

  expect(getTipBody(await restartApp(restartedApp, 'none'))).toBe('Carry some lari.');
});

it('never overwrites a file of a newer format', async () => {
  const services = createHeadlessServices();
  await services.files.write(CURRENT_PATH, '{"version":2,"state":{}}');

  const app = await launchApp(services);

  expect(getCatalogue(app).tours.size).toBe(2);
  expect(await services.files.readText(CURRENT_PATH)).toBe('{"version":2,"state":{}}');
});

it('reports a failed write, and repeats it at the next sync', async () => {
  const app = await launchApp();
  app.services.files.setFreeSpaceBytes(0);
  await publishTipBody(app, 'second');
  expect(app.stores.storageIssues.getState().catalogue).toBe('writeFailed');

  app.services.files.setFreeSpaceBytes(1_000_000);
  await app.catalogue.sync();

  expect(app.stores.storageIssues.getState().catalogue).toBeUndefined();
  expect(getTipBody(await restartApp(app, 'none'))).toBe('second');
});

it('opens version 1 of the file', async () => {
  const services = createHeadlessServices({ connectionType: 'none' });
  await services.files.write(
    CURRENT_PATH,
    readFileSync(new URL('fixtures/catalogue.v1.json', import.meta.url)),
  );

  const { destinations, tours, sights, places, tips } = getCatalogue(await launchApp(services));

  expect([destinations, tours, sights, places, tips].map(({ size }) => size)).toEqual([
    1, 1, 1, 1, 1,
  ]);
});
