import { test as base, expect, type Page } from '@playwright/test';

import { languageSchema } from '@ambavi/contract';

import { translators } from '@/i18n/translator';

import { launchApp, waitForCatalogue } from '../support/preview';
import type { ScreenState } from './screenState';
import { createMessagePattern } from './steps';
import { waitUntilIdle } from './waitUntilIdle';

function deleteAppData(): void {
  localStorage.clear();
  sessionStorage.clear();
  indexedDB.deleteDatabase('ambavi');
}

/** `showState` launches a fresh install in a page that all of a worker's tests share. */
export const test = base.extend<
  { showState: (state: ScreenState) => Promise<Page> },
  { sharedPage: Page }
>({
  sharedPage: [
    async ({ browser }, use, { project }) => {
      const { locale, viewport, deviceScaleFactor } = project.use;
      const context = await browser.newContext({ locale, viewport, deviceScaleFactor });
      await context.addInitScript(deleteAppData);
      await use(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],
  showState: async ({ sharedPage: page, locale }, use) => {
    const translator = translators[languageSchema.parse(locale)];
    await use(async ({ route, switches, hasNoCatalogue, steps = [], ...state }) => {
      test.skip(state.languages?.includes(translator.lang) === false, `no such state in ${locale}`);
      await (await launchApp(page, route, { isPanelHidden: true, ...switches })).dispose();
      if (!hasNoCatalogue) await waitForCatalogue(page);
      for (const step of steps) await step(page, translator);
      const pattern = createMessagePattern(translator, state.expectedMessage);
      const marker = page.getByText(pattern).or(page.getByLabel(pattern));
      await expect(marker.filter({ visible: true }).first()).toBeVisible();
      await waitUntilIdle(page);
      return page;
    });
  },
});
