import { type ReceiptVerifier, rejectReceipt } from '../../server/src/receipts/receiptVerifier.ts';
import { readFakeReceipt } from './fakeReceipt';

/** Accepts the fake store's receipts, which anyone can write, and no others. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const productId = readFakeReceipt(receipt);
    return productId
      ? { status: 'valid', productId }
      : rejectReceipt('not a receipt of the fake store');
  },
};
