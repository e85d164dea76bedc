import type { StorePurchase } from '@/services/billing';
import type { Entitlement } from '@/store/entitlementStore';

import type { ControllerContext } from './context';

export interface PurchaseController {
  /** Reports its progress in the `purchases` store. Ignored while the product's dialog is open. */
  buy(productId: string): Promise<void>;
  /** Resolves to the number of products that the store account owns. Rejects when the store does. */
  restore(): Promise<number>;
  /** Exchanges the product's receipt for a new short-lived token that opens its tour's audio. */
  requestAccessToken(productId: string): Promise<string>;
}

export function createPurchaseController({
  services: { billing },
  stores,
  api,
}: ControllerContext): PurchaseController {
  const finishedTransactionIds = new Set<string>();

  function addEntitlement(purchase: StorePurchase, source: Entitlement['source']): void {
    const { productId, purchasedAt, receipt } = purchase;
    const tours = [...stores.catalogue.getState().catalogue.tours.values()];
    const tourId = tours.find((tour) => tour.productId === productId)?.id ?? null;
    stores.entitlements.setState(({ byProductId }) => ({
      byProductId: {
        ...byProductId,
        [productId]: {
          productId,
          tourId,
          purchasedAt,
          source: byProductId[productId]?.source ?? source,
          receipt,
        },
      },
    }));
  }

  async function grantPurchase(
    purchase: StorePurchase,
    source: Entitlement['source'],
  ): Promise<void> {
    addEntitlement(purchase, source);
    stores.purchases.setState({ [purchase.productId]: undefined });
    // The store redelivers an unfinished purchase, so it is finished only once it is saved.
    const isSaved = await stores.entitlements.flush();
    if (!isSaved || finishedTransactionIds.has(purchase.transactionId)) return;
    finishedTransactionIds.add(purchase.transactionId);
    await billing
      .finish(purchase)
      .catch(() => finishedTransactionIds.delete(purchase.transactionId));
  }

  billing.subscribe((purchase) => void grantPurchase(purchase, 'store'));

  return {
    async buy(productId) {
      if (stores.purchases.getState()[productId] === 'buying') return;
      stores.purchases.setState({ [productId]: 'buying' });
      const result = await billing.buy(productId);
      if (result.status === 'purchased') return grantPurchase(result.purchase, 'store');
      stores.purchases.setState({
        [productId]: result.status === 'pending' ? 'pending' : result.error,
      });
    },

    async restore() {
      const purchases = await billing.restore();
      await Promise.all(purchases.map((purchase) => grantPurchase(purchase, 'restore')));
      return new Set(purchases.map((purchase) => purchase.productId)).size;
    },

    async requestAccessToken(productId) {
      const entitlement = stores.entitlements.getState().byProductId[productId];
      if (!entitlement) throw new Error(`no Entitlement for productId "${productId}"`);
      const { accessToken } = await api.verifyReceipt(entitlement.receipt);
      return accessToken;
    },
  };
}
