import type { StoreReceipt } from '@ambavi/contract';

export type ReceiptResult =
  | { status: 'valid'; productId: string }
  /** `reason` is sent to the client, and quotes nothing from the receipt. */
  | { status: 'rejected'; reason: string }
  | { status: 'store_not_configured' };

export interface ReceiptVerifier {
  verifyReceipt: (receipt: StoreReceipt) => Promise<ReceiptResult>;
}

export function rejectReceipt(reason: string): ReceiptResult {
  return { status: 'rejected', reason };
}
