import { expect, type Locator, type Page } from '@playwright/test';

import type { Language, Tour } from '@ambavi/contract';

import type { PreviewOptions } from '../../dev/browser/previewGlobals';
import type { Switches } from '../../dev/simulation/switches';
import { POSITION_NEAR_TOUR, TOUR } from './records';

export function getServerUrls(): { previewUrl: string; apiUrl: string } {
  const previewUrl = process.env.E2E_PREVIEW_URL;
  const apiUrl = process.env.E2E_API_URL;
  if (!previewUrl || !apiUrl) throw new Error('Set both E2E_PREVIEW_URL and E2E_API_URL, or none.');
  return { previewUrl, apiUrl };
}

/** Loads the app at `route`. `switches` apply to every later load too, until the result is disposed. */
export async function launchApp(page: Page, route: string, switches: Partial<Switches> = {}) {
  const { previewUrl, apiUrl } = getServerUrls();
  const options: PreviewOptions = { apiUrl, switches };
  const script = await page.addInitScript((value) => void (window.ambaviPreview = value), options);
  await page.goto(previewUrl + route);
  return script;
}

export function findButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name });
}

/** Screens lower in the navigation stack stay in the document, hidden. */
export function findText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true }).first();
}

export function setSwitches(page: Page, switches: Partial<Switches>): Promise<void> {
  return page.evaluate((values) => window.ambaviDebug.setSwitches(values), switches);
}

export function moveNearTour(page: Page, accuracyM?: number): Promise<void> {
  return page.evaluate((fix) => window.ambaviDebug.moveTo(fix, fix.accuracyM), {
    ...POSITION_NEAR_TOUR,
    accuracyM,
  });
}

export async function waitForCatalogue(page: Page): Promise<void> {
  const isLoaded = () =>
    page.evaluate(async () => (await window.ambaviDebug.app).stores.catalogue.getState().isLoaded);
  await expect.poll(isLoaded, { intervals: [50] }).toBe(true);
}

export function readTour(page: Page): Promise<Tour> {
  return page.evaluate(async (tourId) => {
    const { stores } = await window.ambaviDebug.app;
    const tour = stores.catalogue.getState().catalogue.tours.get(tourId);
    if (!tour) throw new Error(`the catalogue has no tour "${tourId}"`);
    return tour;
  }, TOUR.id);
}

export function readSightDescription(page: Page, sightId: string, lang: Language): Promise<string> {
  return page.evaluate(
    async ([id, language]) => {
      const { stores } = await window.ambaviDebug.app;
      const text = stores.catalogue.getState().catalogue.sights.get(id)?.description[language];
      if (!text) throw new Error(`sight "${id}" has no description in "${language}"`);
      return text;
    },
    [sightId, lang] as const,
  );
}
