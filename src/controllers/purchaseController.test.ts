import { expect, it } from 'vitest';

import { advanceTime, launchApp, restartApp } from '@/testing/launchApp';
import { buyTour, TOUR } from '@/testing/tourFixtures';

function getOwnedProductIds(app) {
  return Object.keys(app.stores.entitlements.getState().byProductId);
}

it('saves and finishes, once, a purchase that was approved before the app died', async () => {
  const app = await launchApp();
  await app.services.billing.addPurchase(TOUR.productId, 'unfinished');

  const secondLaunch = await restartApp(app);
  const thirdLaunch = await restartApp(secondLaunch);

  expect(secondLaunch.services.billing.finishRequests).toEqual([TOUR.productId]);
  expect(thirdLaunch.services.billing.finishRequests).toEqual([]);
  expect(getOwnedProductIds(thirdLaunch)).toEqual([TOUR.productId]);
});

it('leaves a purchase unfinished while it cannot be saved', async () => {
  const app = await launchApp();
  app.services.storage.isFailingWrites = true;

  await buyTour(app);

  expect(app.services.billing.finishRequests).toEqual([]);
});

it('unlocks a pending purchase only when the store confirms it', async () => {
  const app = await launchApp();
  app.services.billing.outcome = 'pending';
  await buyTour(app);
  expect(getOwnedProductIds(app)).toEqual([]);

  await app.services.billing.confirmPendingPurchases();

  expect(getOwnedProductIds(app)).toEqual([TOUR.productId]);
});

it('keeps owned tours when Restore returns nothing', async () => {
  const app = await launchApp();
  await buyTour(app);
  app.services.billing.restore = async () => [];

  await app.controllers.purchases.restore();

  expect(getOwnedProductIds(app)).toEqual([TOUR.productId]);
});

it('keeps owned tours when Restore throws', async () => {
  const app = await launchApp();
  await buyTour(app);
  app.services.billing.outcome = 'unavailable';

  await expect(app.controllers.purchases.restore()).rejects.toThrow();

  expect(getOwnedProductIds(app)).toEqual([TOUR.productId]);
});

it('counts a product that Restore returns twice as one Entitlement', async () => {
  const app = await launchApp();
  await app.services.billing.addPurchase(TOUR.productId);
  await app.services.billing.addPurchase(TOUR.productId);

  expect(await app.controllers.purchases.restore()).toBe(1);
  expect(Object.values(app.stores.entitlements.getState().byProductId)).toMatchObject([
    { tourId: TOUR.id, source: 'restore' },
  ]);
});

it('grants a product that the store says is already owned', async () => {
  const app = await launchApp();
  await app.services.billing.addPurchase(TOUR.productId);

  await buyTour(app);

  expect(getOwnedProductIds(app)).toEqual([TOUR.productId]);
});

it('opens one store dialog when Confirm is tapped twice', async () => {
  const app = await launchApp();

  await Promise.all([buyTour(app), buyTour(app)]);

  expect(app.services.billing.buyRequests).toEqual([TOUR.productId]);
});

it('owns the tour on the approval of the store while our server is down', async () => {
  const app = await launchApp();
  app.services.faults.serverMode = 'error';

  await buyTour(app);
  await advanceTime();

  expect(getOwnedProductIds(app)).toEqual([TOUR.productId]);
});
