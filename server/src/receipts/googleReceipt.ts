import { type KeyObject, verify } from 'node:crypto';

import { z } from 'zod';

import { parseSignedPayload } from './parseSignedPayload.ts';
import { type ReceiptResult, rejectReceipt } from './receiptVerifier.ts';

/** The other states are cancelled, refunded and pending. */
const PURCHASED_STATE = 0;

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
});

export function verifyGoogleReceipt(
  { purchaseData, signature }: { purchaseData: string; signature: string },
  publicKey: KeyObject,
  bundleId: string,
): ReceiptResult {
  if (!verify('RSA-SHA1', Buffer.from(purchaseData), publicKey, Buffer.from(signature, 'base64'))) {
    return rejectReceipt('signature does not match purchaseData');
  }
  const purchase = parseSignedPayload(purchaseSchema, purchaseData);
  if (!purchase) return rejectReceipt('purchaseData is not a Google Play purchase');
  if (purchase.packageName !== bundleId) return rejectReceipt(`packageName is not ${bundleId}`);
  if (purchase.purchaseState !== PURCHASED_STATE) {
    return rejectReceipt('purchaseState is pending, cancelled or refunded');
  }
  return { status: 'valid', productId: purchase.productId };
}
