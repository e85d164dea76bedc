import { ErrorCode, type Purchase } from 'expo-iap';

import { storeReceiptSchema } from '@ambavi/contract';

import type { BuyResult, StorePurchase } from '../billing';

/** Returns `null` for a purchase that unlocks nothing: unpaid, refunded, or without a receipt. */
export function toStorePurchase(purchase: Purchase): StorePurchase | null {
  // iOS reports a refund as an update whose state is still `purchased`.
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  const receipt = storeReceiptSchema.safeParse(
    'dataAndroid' in purchase
      ? {
          store: 'google',
          purchaseData: purchase.dataAndroid,
          signature: purchase.signatureAndroid,
        }
      : { store: 'apple', signedTransaction: purchase.purchaseToken },
  ).data;
  if (purchase.purchaseState !== 'purchased' || isRevoked || !receipt) return null;
  return {
    // Android has no `transactionId` for a purchase made with a promo code.
    transactionId: purchase.id,
    productId: purchase.productId,
    purchasedAt: new Date(purchase.transactionDate).toISOString(),
    receipt,
  };
}

export function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

export function getResultForErrorCode(code: ErrorCode | undefined): BuyResult {
  switch (code) {
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.UserCancelled:
      return { status: 'failed', error: 'cancelled' };
    case ErrorCode.NetworkError:
    case ErrorCode.ServiceTimeout:
      return { status: 'failed', error: 'offline' };
    default:
      return { status: 'failed', error: 'unavailable' };
  }
}
