import { expect } from '@playwright/test';

import type { MessageKey, Translator } from '@/i18n/translator';

import type { Switches } from '../../dev/simulation/switches';
import { findText, readTour, setSwitches } from '../support/preview';
import { STOPS, TOUR } from '../support/records';
import type { Step } from './screenState';
import { waitUntilIdle } from './waitUntilIdle';

export const TRIP_ID = 'sample';

/** Matches the message with any value in each placeholder, which renders as `undefined` here. */
export function createMessagePattern({ t }: Translator, key: MessageKey): RegExp {
  return new RegExp(
    t(key)
      .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
      .replace(/\s/g, '\\s')
      .replaceAll('undefined', '.*'),
  );
}

/** Presses the last match, because a sheet follows its screen in the document. */
export function press(key: MessageKey, role: 'button' | 'checkbox' = 'button'): Step {
  return async (page, translator) => {
    const control = page.getByRole(role, { name: createMessagePattern(translator, key) }).last();
    await control.waitFor();
    // A click during a sheet's animation scrolls the sheet's clipped container.
    await waitUntilIdle(page);
    await control.click();
  };
}

export function typeText(role: 'textbox' | 'searchbox', text: string): Step {
  return (page) => page.getByRole(role).fill(text);
}

export function selectDate(date: string): Step {
  return (page) => page.getByTestId('date-picker').fill(date);
}

export function scrollTo(key: MessageKey): Step {
  return (page, translator) =>
    findText(page, createMessagePattern(translator, key)).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
}

export function changeSwitches(switches: Partial<Switches>): Step {
  return (page) => setSwitches(page, switches);
}

export const goOffline = changeSwitches({ connectionType: 'none' });

export const buyTour: Step = (page) =>
  page.evaluate(
    async (productId) => (await window.ambaviDebug.app).controllers.purchases.buy(productId),
    TOUR.productId,
  );

export function controlDownload(method: 'start' | 'pause'): Step {
  return (page, { lang }) =>
    page.evaluate(
      async ([name, packRef]) =>
        (await window.ambaviDebug.app).controllers.downloads[name](packRef),
      [method, { packType: 'tour', ownerId: TOUR.id, lang }] as const,
    );
}

export const installPack: Step = async (page, translator) => {
  await buyTour(page, translator);
  await controlDownload('start')(page, translator);
  const readInstalledKeys = () =>
    page.evaluate(async () =>
      Object.keys((await window.ambaviDebug.app).stores.packs.getState().installedByKey),
    );
  await expect.poll(readInstalledKeys, { intervals: [100], timeout: 90_000 }).toHaveLength(1);
};

export const startTour: Step = async (page, translator) => {
  await buyTour(page, translator);
  await page.evaluate(
    async (tour) => (await window.ambaviDebug.app).controllers.tourSession.start(tour),
    await readTour(page),
  );
};

export const skipAllStops: Step = async (page) =>
  page.evaluate(
    async ({ stopIds }) => {
      const { controllers } = await window.ambaviDebug.app;
      stopIds.forEach(() => controllers.tourSession.skip());
    },
    await readTour(page),
  );

/** Leaves the second stop paused part-way, with the fourth in the queue. */
export const loadTracks: Step = (page) =>
  page.evaluate(
    async (stopIds) => {
      const { playback } = (await window.ambaviDebug.app).controllers;
      playback.restore(stopIds);
      playback.seekTo(20);
    },
    [STOPS.second.id, STOPS.fourth.id],
  );

/** Stores a three-day trip with three sights on its first day. */
export const addTrip: Step = (page, { t }) =>
  page.evaluate(
    async ({ id, name, sightIds, note }) => {
      const { stores } = await window.ambaviDebug.app;
      const { sights } = stores.catalogue.getState().catalogue;
      const items = sightIds.map((refId, order) => ({
        id: refId,
        tripId: id,
        dayIndex: 0,
        order,
        refType: 'sight' as const,
        refId,
        name: sights.get(refId)!.name,
        note: order === 1 ? note : null,
      }));
      const now = new Date().toISOString();
      const dates = { startDate: '2040-06-01', endDate: '2040-06-03' };
      stores.trips.setState({
        trips: [{ id, name, ...dates, createdAt: now, updatedAt: now, items }],
      });
    },
    {
      id: TRIP_ID,
      name: t('trips.namePlaceholder'),
      note: t('trips.notePlaceholder'),
      sightIds: [STOPS.first.id, STOPS.fourth.id, STOPS.last.id],
    },
  );

/** Gives the trips screen a state that it cannot render. */
export const causeCrash: Step = (page) =>
  page.evaluate(async () =>
    (await window.ambaviDebug.app).stores.trips.setState({ trips: [null as never] }),
  );

export const reportWriteFailure: Step = (page) =>
  page.evaluate(async () =>
    (await window.ambaviDebug.app).stores.storageIssues.setState({ trips: 'writeFailed' }),
  );
