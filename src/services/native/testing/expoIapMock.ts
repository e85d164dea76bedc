import type { Purchase } from 'expo-iap';
import { Platform } from 'react-native';

// Follows the JavaScript and the native bridge of expo-iap 5.8.

export const { ErrorCode } = jest.requireActual('expo-iap/build/types');

const isIos = Platform.OS === 'ios';

function createInitialState() {
  return {
    isConnected: false,
    connectionErrorCode: null as string | null,
    prices: new Map<string, string>(),
    ownedPurchases: [] as Purchase[],
    finishedIds: [] as string[],
    /** What the store's dialog does: it may emit events, and resolves or rejects. */
    onRequest: async (): Promise<Purchase | Purchase[] | null> => (isIos ? null : []),
    emitPurchase: (_purchase: Purchase) => {},
    emitError: (_error: { code: string; productId?: string }) => {},
  };
}

export const iapMock = createInitialState();

export function resetIapMock() {
  Object.assign(iapMock, createInitialState());
}

export function createPurchase(productId: string, overrides: object = {}): Purchase {
  const platformFields = isIos
    ? { store: 'apple', transactionId: '1001', purchaseToken: 'signed-transaction' }
    : {
        store: 'google',
        transactionId: null,
        purchaseToken: 'token',
        dataAndroid: '{}',
        signatureAndroid: 'signature',
        isAcknowledgedAndroid: false,
      };
  return {
    id: `id-${productId}`,
    productId,
    purchaseState: 'purchased',
    transactionDate: Date.UTC(2027, 5, 1),
    ...platformFields,
    ...overrides,
  } as Purchase;
}

function assertConnected() {
  if (!iapMock.isConnected)
    throw Object.assign(new Error('not connected'), { code: 'not-prepared' });
}

export async function initConnection() {
  if (iapMock.connectionErrorCode)
    throw Object.assign(new Error('no store'), { code: iapMock.connectionErrorCode });
  iapMock.isConnected = true;
}

export function purchaseUpdatedListener(listener: typeof iapMock.emitPurchase) {
  iapMock.emitPurchase = listener;
}

export function purchaseErrorListener(listener: typeof iapMock.emitError) {
  iapMock.emitError = listener;
}

export async function fetchProducts({ skus }: { skus: string[] }) {
  assertConnected();
  return skus
    .filter((id) => iapMock.prices.has(id))
    .map((id) => ({ id, displayPrice: iapMock.prices.get(id) }));
}

export async function requestPurchase({
  request,
}: {
  request: { apple?: { sku: string }; google?: { skus: string[] } };
}) {
  assertConnected();
  if (!(isIos ? request.apple?.sku : request.google?.skus.length))
    throw new Error('empty-sku-list');
  return iapMock.onRequest();
}

export async function restorePurchases() {
  assertConnected();
}

export async function getAvailablePurchases() {
  assertConnected();
  return iapMock.ownedPurchases.map((purchase) =>
    isIos
      ? purchase
      : { ...purchase, isAcknowledgedAndroid: iapMock.finishedIds.includes(purchase.id) },
  );
}

export async function getPendingTransactionsIOS() {
  if (!isIos) throw new Error('getPendingTransactionsIOS is not available on Android');
  return (await getAvailablePurchases()).filter(({ id }) => !iapMock.finishedIds.includes(id));
}

export async function finishTransaction({
  purchase,
  isConsumable,
}: {
  purchase: Purchase;
  isConsumable: boolean;
}) {
  if (isConsumable || !purchase.purchaseToken)
    throw new Error('a tour must be acknowledged by its token, never consumed');
  iapMock.finishedIds.push(purchase.id);
}
