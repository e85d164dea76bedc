import type { Stores } from './index';

/** Writes every persisted store that has an unsaved change. */
export async function flushStores(stores: Stores): Promise<void> {
  const allStores: Stores[keyof Stores][] = Object.values(stores);
  for (const store of allStores) {
    if ('flush' in store) await store.flush();
  }
}

export function dismissCorruptionIssues({ storageIssues }: Stores): void {
  const remainingIssues = Object.entries(storageIssues.getState()).filter(
    ([, issue]) => issue !== 'corrupt',
  );
  storageIssues.setState(Object.fromEntries(remainingIssues), true);
}
