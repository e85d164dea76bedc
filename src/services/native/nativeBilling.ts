import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import type { BillingService, BuyResult, StorePurchase } from '../billing';
import { createEmitter } from '../emitter';
import type { LifecycleService } from '../lifecycle';
import { getResultForErrorCode, isAcknowledged, toStorePurchase } from './iapResults';

interface StoreError {
  code?: Iap.ErrorCode;
  productId?: string | null;
}
type DialogOutcome = { purchase: Iap.Purchase } | { error: StoreError };

/** `initConnection` is called before every request: it is idempotent, and Android can disconnect. */
export function createNativeBilling(lifecycle: LifecycleService): BillingService {
  const deliveries = createEmitter<StorePurchase>();
  const openDialogs = new Map<string, (outcome: DialogOutcome) => void>();
  // `finishTransaction` needs the library's own object.
  const purchasesById = new Map<string, Iap.Purchase>();

  function acceptPurchases(purchases: Iap.Purchase[]): StorePurchase[] {
    for (const purchase of purchases) purchasesById.set(purchase.id, purchase);
    return purchases.flatMap((purchase) => toStorePurchase(purchase) ?? []);
  }

  Iap.purchaseUpdatedListener((purchase) => {
    const closeDialog = openDialogs.get(purchase.productId);
    if (closeDialog) closeDialog({ purchase });
    else acceptPurchases([purchase]).forEach(deliveries.emit);
  });
  Iap.purchaseErrorListener((error) => {
    // An error need not name its product.
    for (const [productId, closeDialog] of openDialogs) {
      if (!error.productId || error.productId === productId) closeDialog({ error });
    }
  });

  /** Google sends no event for a purchase that was completed while the app was closed. */
  async function deliverUnfinishedPurchases(): Promise<void> {
    try {
      await Iap.initConnection();
      const purchases = await (Platform.OS === 'ios'
        ? Iap.getPendingTransactionsIOS()
        : Iap.getAvailablePurchases());
      acceptPurchases(purchases.filter((purchase) => !isAcknowledged(purchase))).forEach(
        deliveries.emit,
      );
    } catch {
      // The store is unreachable. The next return to the foreground tries again.
    }
  }
  lifecycle.subscribe((isForeground) => isForeground && void deliverUnfinishedPurchases());

  /** The outcome comes as an event, as the promise's result, or as both; the first one counts. */
  async function showDialog(productId: string): Promise<DialogOutcome> {
    await Iap.initConnection();
    return new Promise<DialogOutcome>((resolve) => {
      function closeDialog(outcome: DialogOutcome): void {
        if (openDialogs.get(productId) === closeDialog) openDialogs.delete(productId);
        resolve(outcome);
      }
      openDialogs.set(productId, closeDialog);
      Iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      }).then(
        (result) => [result ?? []].flat().forEach((purchase) => closeDialog({ purchase })),
        (error: StoreError) => closeDialog({ error }),
      );
    });
  }

  function getResultForPurchase(purchase: Iap.Purchase | undefined): BuyResult {
    if (purchase?.purchaseState === 'pending') return { status: 'pending' };
    const [storePurchase] = acceptPurchases(purchase ? [purchase] : []);
    return storePurchase
      ? { status: 'purchased', purchase: storePurchase }
      : { status: 'failed', error: 'unavailable' };
  }

  async function buyProduct(productId: string): Promise<BuyResult> {
    const outcome = await showDialog(productId);
    if ('purchase' in outcome) return getResultForPurchase(outcome.purchase);
    if (outcome.error.code !== Iap.ErrorCode.AlreadyOwned)
      return getResultForErrorCode(outcome.error.code);
    const purchases = await Iap.getAvailablePurchases();
    return getResultForPurchase(purchases.find((purchase) => purchase.productId === productId));
  }

  return {
    async getPrice(productId) {
      await Iap.initConnection();
      const [product] = (await Iap.fetchProducts({ skus: [productId], type: 'in-app' })) ?? [];
      // An unknown product is an empty reply, not an error.
      if (!product?.displayPrice)
        throw new Error(`the store does not offer productId "${productId}"`);
      return product.displayPrice;
    },
    buy: (productId) =>
      buyProduct(productId).catch((error: StoreError) => getResultForErrorCode(error.code)),
    async restore() {
      await Iap.initConnection();
      await Iap.restorePurchases();
      return acceptPurchases(await Iap.getAvailablePurchases());
    },
    async finish({ transactionId }) {
      const purchase = purchasesById.get(transactionId);
      if (!purchase)
        throw new Error(`transactionId "${transactionId}" did not come from the store`);
      if (!isAcknowledged(purchase)) await Iap.finishTransaction({ purchase, isConsumable: false });
    },
    subscribe(listener) {
      const unsubscribe = deliveries.subscribe(listener);
      void deliverUnfinishedPurchases();
      return unsubscribe;
    },
  };
}
