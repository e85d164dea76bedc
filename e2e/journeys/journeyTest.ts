import { test as base, expect, type Page } from '@playwright/test';

import { findButton } from '../support/preview';

/** Fails a test during which the app throws an uncaught error. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
});

/** Starts on the screen of a locked tour, and ends on the purchase sheet. */
export async function confirmPurchase(page: Page): Promise<void> {
  await findButton(page, /^Buy for/).click();
  await findButton(page.getByRole('dialog'), 'Confirm').click();
}
