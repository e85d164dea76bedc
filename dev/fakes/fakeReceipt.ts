import type { StoreReceipt } from '@ambavi/contract';

const FAKE_SIGNATURE = 'fake-store';

export function createFakeReceipt(productId: string): StoreReceipt {
  return { store: 'google', purchaseData: productId, signature: FAKE_SIGNATURE };
}

/** Returns the product of a receipt from the fake store, and `null` for any other receipt. */
export function readFakeReceipt(receipt: StoreReceipt): string | null {
  const isFake = receipt.store === 'google' && receipt.signature === FAKE_SIGNATURE;
  return isFake ? receipt.purchaseData : null;
}
