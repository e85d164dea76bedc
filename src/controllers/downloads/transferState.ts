import type { PackTransfer } from '@/domain/packsStatus';
import type { Stores } from '@/store';

export function findTransfer(stores: Stores, key: string): PackTransfer | undefined {
  return stores.packTransfers.getState().byKey[key];
}

export function setTransfer(stores: Stores, key: string, transfer: PackTransfer): void {
  stores.packTransfers.setState(({ byKey }) => ({ byKey: { ...byKey, [key]: transfer } }));
}

/** Does nothing when the transfer has been cancelled. */
export function updateTransfer(stores: Stores, key: string, change: Partial<PackTransfer>): void {
  const transfer = findTransfer(stores, key);
  if (transfer) setTransfer(stores, key, { ...transfer, ...change });
}

export function deleteTransfer(stores: Stores, key: string): void {
  const { [key]: transfer, ...byKey } = stores.packTransfers.getState().byKey;
  if (transfer) stores.packTransfers.setState({ byKey });
}
