import type { BillingService, BuyResult, StorePurchase } from '@/services/billing';
import { createEmitter } from '@/services/emitter';
import type { StorageService } from '@/services/storage';

import type { FakeNetwork } from './fakeNetwork';
import { createFakeReceipt } from './fakeReceipt';
import { createFakeStorage } from './fakeStorage';

export const PURCHASE_OUTCOMES = [
  'approve',
  'cancel',
  'unavailable',
  'offline',
  'pending',
] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export interface AccountEntry {
  purchase: StorePurchase;
  state: 'pending' | 'unfinished' | 'finished';
}

export interface FakeBilling extends BillingService {
  /** How the next dialogs end. `unavailable` and `offline` also make `getPrice` and `restore` reject. */
  outcome: PurchaseOutcome;
  /** The product of every `buy` call. */
  buyRequests: string[];
  /** The product of every `finish` call. */
  finishRequests: string[];
  getAccount(): Promise<AccountEntry[]>;
  /** Adds a purchase without telling the app: `finished` as before a reinstall, or `unfinished`. */
  addPurchase(productId: string, state?: AccountEntry['state']): Promise<StorePurchase>;
  confirmPendingPurchases(): Promise<void>;
}

interface FakeBillingOptions {
  network?: FakeNetwork;
  /** Holds the store account. Fakes that share it share the account, as launches of the app do. */
  accountStorage?: StorageService;
}

const FAKE_PRICE = '$4.99';
const ACCOUNT_KEY = 'fakeStoreAccount';

export function createFakeBilling({
  network,
  accountStorage = createFakeStorage(),
}: FakeBillingOptions = {}): FakeBilling {
  const deliveries = createEmitter<StorePurchase>();
  const account = accountStorage
    .getItem(ACCOUNT_KEY)
    .then((json): AccountEntry[] => JSON.parse(json ?? '[]'));

  async function saveAccount(): Promise<void> {
    await accountStorage.setItem(ACCOUNT_KEY, JSON.stringify(await account));
  }

  async function findEntry(productId: string): Promise<AccountEntry | undefined> {
    return (await account).find(({ purchase }) => purchase.productId === productId);
  }

  function getStoreError(): 'offline' | 'unavailable' | null {
    if (network?.isConnected() === false || billing.outcome === 'offline') return 'offline';
    return billing.outcome === 'unavailable' ? 'unavailable' : null;
  }

  function assertStoreReachable(): void {
    const error = getStoreError();
    if (error) throw new Error(`the fake store is ${error}`);
  }

  const billing: FakeBilling = {
    outcome: 'approve',
    buyRequests: [],
    finishRequests: [],
    getAccount: () => account,
    async getPrice() {
      assertStoreReachable();
      return FAKE_PRICE;
    },
    async buy(productId): Promise<BuyResult> {
      billing.buyRequests.push(productId);
      const error = getStoreError();
      if (error) return { status: 'failed', error };
      const entry = await findEntry(productId);
      if (entry?.state === 'pending') return { status: 'pending' };
      if (entry) return { status: 'purchased', purchase: entry.purchase };
      if (billing.outcome === 'cancel') return { status: 'failed', error: 'cancelled' };
      const isPending = billing.outcome === 'pending';
      const purchase = await billing.addPurchase(productId, isPending ? 'pending' : 'unfinished');
      return isPending ? { status: 'pending' } : { status: 'purchased', purchase };
    },
    async restore() {
      assertStoreReachable();
      const paidEntries = (await account).filter(({ state }) => state !== 'pending');
      return paidEntries.map(({ purchase }) => purchase);
    },
    async finish({ productId }) {
      billing.finishRequests.push(productId);
      const entry = await findEntry(productId);
      if (entry) entry.state = 'finished';
      await saveAccount();
    },
    subscribe(listener) {
      void account.then((entries) =>
        entries
          .filter(({ state }) => state === 'unfinished')
          .forEach((entry) => listener(entry.purchase)),
      );
      return deliveries.subscribe(listener);
    },
    async addPurchase(productId, state = 'finished') {
      const entries = await account;
      const purchase = {
        transactionId: `fake-transaction-${entries.length + 1}`,
        productId,
        purchasedAt: new Date().toISOString(),
        receipt: createFakeReceipt(productId),
      };
      entries.push({ purchase, state });
      await saveAccount();
      return purchase;
    },
    async confirmPendingPurchases() {
      const pendingEntries = (await account).filter(({ state }) => state === 'pending');
      for (const entry of pendingEntries) entry.state = 'unfinished';
      await saveAccount();
      for (const { purchase } of pendingEntries) deliveries.emit(purchase);
    },
  };
  return billing;
}
