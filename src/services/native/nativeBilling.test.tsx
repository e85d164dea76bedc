import './testing/mockExpoModules';

import { Platform } from 'react-native';

import type { StorePurchase } from '../billing';
import { createNativeBilling } from './nativeBilling';
import { createNativeLifecycle } from './nativeLifecycle';
import { setAppState } from './testing/appStateMock';
import { createPurchase, iapMock } from './testing/expoIapMock';
import { flushNativeQueue } from './testing/nativeQueue';

const PRODUCT_ID = 'tour_old_tbilisi';
const EXPECTED_RECEIPT =
  Platform.OS === 'ios'
    ? { store: 'apple', signedTransaction: 'signed-transaction' }
    : { store: 'google', purchaseData: '{}', signature: 'signature' };

async function createBilling() {
  const billing = createNativeBilling(createNativeLifecycle());
  const deliveries: StorePurchase[] = [];
  billing.subscribe((purchase) => deliveries.push(purchase));
  await flushNativeQueue();
  return { billing, deliveries };
}

it('returns the formatted price of the store', async () => {
  iapMock.prices.set(PRODUCT_ID, '12,99 ₾');
  const { billing } = await createBilling();

  expect(await billing.getPrice(PRODUCT_ID)).toBe('12,99 ₾');
});

it('rejects the price of a product that the store omits from its reply', async () => {
  const { billing } = await createBilling();

  await expect(billing.getPrice(PRODUCT_ID)).rejects.toThrow(PRODUCT_ID);
});

it('resolves a purchase that arrives as an event, without delivering it again', async () => {
  const { billing, deliveries } = await createBilling();
  const result = billing.buy(PRODUCT_ID);
  await flushNativeQueue();

  iapMock.emitPurchase(createPurchase(PRODUCT_ID));

  expect(await result).toEqual({
    status: 'purchased',
    purchase: {
      transactionId: `id-${PRODUCT_ID}`,
      productId: PRODUCT_ID,
      purchasedAt: '2027-06-01T00:00:00.000Z',
      receipt: EXPECTED_RECEIPT,
    },
  });
  expect(deliveries).toEqual([]);
});

it('resolves a purchase whose event the library drops as a duplicate', async () => {
  const { billing } = await createBilling();
  iapMock.onRequest = async () => createPurchase(PRODUCT_ID);

  expect(await billing.buy(PRODUCT_ID)).toMatchObject({ status: 'purchased' });
});

it.each([
  ['user-cancelled', { status: 'failed', error: 'cancelled' }],
  ['network-error', { status: 'failed', error: 'offline' }],
  ['item-unavailable', { status: 'failed', error: 'unavailable' }],
  ['deferred-payment', { status: 'pending' }],
])(
  'maps the error %s, as a rejection and as an event without a product',
  async (code, expectedResult) => {
    const { billing } = await createBilling();

    iapMock.onRequest = () => Promise.reject({ code });
    expect(await billing.buy(PRODUCT_ID)).toEqual(expectedResult);

    iapMock.onRequest = async () => (iapMock.emitError({ code }), []);
    expect(await billing.buy(PRODUCT_ID)).toEqual(expectedResult);
  },
);

it('fails a purchase without rejecting when the store cannot connect', async () => {
  iapMock.connectionErrorCode = 'init-connection';
  const { billing } = await createBilling();

  expect(await billing.buy(PRODUCT_ID)).toEqual({ status: 'failed', error: 'unavailable' });
});

it('resolves an already owned product as purchased', async () => {
  const { billing } = await createBilling();
  iapMock.ownedPurchases = [createPurchase(PRODUCT_ID)];
  iapMock.onRequest = () => Promise.reject({ code: 'already-owned' });

  expect(await billing.buy(PRODUCT_ID)).toMatchObject({ purchase: { receipt: EXPECTED_RECEIPT } });
});

it('reports a pending purchase, and delivers it once the store confirms it', async () => {
  const { billing, deliveries } = await createBilling();
  iapMock.onRequest = async () => [createPurchase(PRODUCT_ID, { purchaseState: 'pending' })];
  expect(await billing.buy(PRODUCT_ID)).toEqual({ status: 'pending' });

  iapMock.emitPurchase(createPurchase(PRODUCT_ID));

  expect(deliveries).toMatchObject([{ productId: PRODUCT_ID }]);
});

it('delivers an unfinished purchase at each launch until it is finished', async () => {
  iapMock.ownedPurchases = [createPurchase(PRODUCT_ID)];
  const firstLaunch = await createBilling();

  await firstLaunch.billing.finish(firstLaunch.deliveries[0]!);

  expect((await createBilling()).deliveries).toEqual([]);
  expect(iapMock.finishedIds).toEqual([`id-${PRODUCT_ID}`]);
});

it('delivers a purchase that was completed while the app was in the background', async () => {
  const { deliveries } = await createBilling();
  setAppState('background');
  iapMock.ownedPurchases = [createPurchase(PRODUCT_ID)];

  setAppState('active');
  await flushNativeQueue();

  expect(deliveries).toHaveLength(1);
});

it('restores neither pending nor refunded purchases', async () => {
  const { billing } = await createBilling();
  iapMock.ownedPurchases = [
    createPurchase(PRODUCT_ID),
    createPurchase('pending', { purchaseState: 'pending' }),
    createPurchase('refunded', { revocationDateIOS: 1 }),
  ];

  expect(await billing.restore()).toMatchObject([{ productId: PRODUCT_ID }]);
});
