import { expect, type Page } from '@playwright/test';

import { findButton, findText, launchApp } from '../support/preview';
import { TOUR } from '../support/records';
import { confirmPurchase, test } from './journeyTest';

const TOUR_ROUTE = `/tours/${TOUR.id}`;

/** Deletes the app's data. The fake store's account stays, as a real store's does. */
async function reinstallApp(page: Page): Promise<void> {
  await page.evaluate(() => {
    Object.keys(localStorage)
      .filter((key) => key !== 'fakeStoreAccount')
      .forEach((key) => localStorage.removeItem(key));
    indexedDB.deleteDatabase('ambavi');
  });
  await page.reload();
}

test('a cancelled purchase leaves the tour locked', async ({ page }) => {
  await launchApp(page, TOUR_ROUTE, { purchaseOutcome: 'cancel' });

  await confirmPurchase(page);

  await expect(findText(page, 'Purchase cancelled. You were not charged.')).toBeVisible();
  await findButton(page.getByRole('dialog'), 'Close').click();
  await expect(findButton(page, /^Buy for/)).toBeEnabled();
});

test('a pending purchase unlocks the tour once the store confirms it', async ({ page }) => {
  await launchApp(page, TOUR_ROUTE, { purchaseOutcome: 'pending' });
  await confirmPurchase(page);
  await expect(findText(page, 'Waiting for the store to confirm your payment')).toBeVisible();
  await expect(findButton(page, 'Start tour')).toHaveCount(0);

  await page.evaluate(() => window.ambaviDebug.confirmPendingPurchases());

  await expect(page.getByRole('heading', { name: 'The tour is yours' })).toBeVisible();
});

test('a restored purchase streams its audio after a reinstall', async ({ page }) => {
  await launchApp(page, TOUR_ROUTE);
  await confirmPurchase(page);
  await findButton(page, 'Done').click();
  await reinstallApp(page);
  await expect(findButton(page, /^Buy for/)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await findButton(page, 'Restore purchases').click();

  await expect(findText(page, '1 purchase restored')).toBeVisible();
  await page.getByRole('tab', { name: 'Explore' }).click();
  await findButton(page, /^\W*Tbilisi/).click();
  await findButton(page, new RegExp(`${TOUR.title}.*Owned`)).click();
  await findButton(page, 'Start tour').click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  const readPositionS = () => page.evaluate(() => window.ambaviDebug.audioElement.currentTime);
  await expect.poll(readPositionS).toBeGreaterThan(0.5);
});
