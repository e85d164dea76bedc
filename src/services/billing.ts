import type { StoreReceipt } from '@ambavi/contract';

export interface StorePurchase {
  transactionId: string;
  productId: string;
  purchasedAt: string;
  receipt: StoreReceipt;
}

export type BillingError = 'cancelled' | 'unavailable' | 'offline';

export type BuyResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'failed'; error: BillingError };

export interface BillingService {
  /** Resolves to the store's formatted price. Rejects when the store does not offer the product. */
  getPrice(productId: string): Promise<string>;
  /** Opens the store's dialog. Never rejects. An already owned product resolves as `purchased`. */
  buy(productId: string): Promise<BuyResult>;
  /** Resolves to every purchase of the store account. Rejects when the store is unreachable. */
  restore(): Promise<StorePurchase[]>;
  /** Tells the store that the purchase is saved. Until then the store redelivers it at each launch. */
  finish(purchase: StorePurchase): Promise<void>;
  /** Reports purchases that no `buy` call awaits: unfinished ones at launch, and confirmed pending ones. */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
}
