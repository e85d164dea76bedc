import { getPackKey } from '@/domain/packs';
import { getWaitReason, type PackTransfer } from '@/domain/packsStatus';

import { PackFailure } from './packFailure';
import { readInventory } from './packFiles';
import { type TransferContext, transferPack } from './packTransfer';
import { findTransfer, updateTransfer } from './transferState';

/** Runs the queued transfers one at a time, whenever the network and the lifecycle allow it. */
export interface TransferQueue {
  /** Resolves when the transfer with `key` that is running now, if any, has stopped. */
  waitUntilStopped(key: string): Promise<void>;
  /** Resolves when the running transfer has stopped. No other starts. */
  dispose(): Promise<void>;
}

interface RunningTransfer {
  key: string;
  abortController: AbortController;
  completion: Promise<void>;
}

/** Saves the bytes that a transfer has on disk. A file error leaves the saved count as it is. */
async function saveProgress({ services, stores }: TransferContext, key: string): Promise<void> {
  const manifest = findTransfer(stores, key)?.manifest;
  const inventory = manifest && (await readInventory(services.files, manifest).catch(() => null));
  if (inventory) updateTransfer(stores, key, { bytesDone: inventory.bytesDone });
}

/** Calls `onStopped` each time a transfer has stopped and its garbage has been collected. */
export function startTransferQueue(context: TransferContext, onStopped: () => void): TransferQueue {
  const { services, stores, library } = context;
  let running: RunningTransfer | null = null;
  let isDisposed = false;

  function canRun(transfer: PackTransfer | undefined): boolean {
    if (isDisposed || transfer?.state !== 'queued' || !services.lifecycle.isForeground())
      return false;
    const { connectionType } = stores.connection.getState();
    const { wifiOnly } = stores.settings.getState();
    return getWaitReason({ connectionType, wifiOnly }, transfer.allowsAnyNetwork) === null;
  }

  async function runTransfer({ ref, bytesDone }: PackTransfer, signal: AbortSignal): Promise<void> {
    const key = getPackKey(ref);
    stores.packs.setState({ activeTransfer: { key, bytesDone } });
    try {
      await transferPack(context, ref, signal);
    } catch (error) {
      await saveProgress(context, key);
      // After an abort, the error comes from the abort itself: a pause is not a failure.
      if (!signal.aborted) {
        const packError = error instanceof PackFailure ? error.packError : 'downloadFailed';
        updateTransfer(stores, key, { state: 'failed', error: packError });
      }
    }
    stores.packs.setState({ activeTransfer: null });
    await library.collectGarbage();
    running = null;
    onStopped();
    reconcileQueue();
  }

  function reconcileQueue(): void {
    if (running) {
      if (!canRun(findTransfer(stores, running.key))) running.abortController.abort();
      return;
    }
    const transfer = Object.values(stores.packTransfers.getState().byKey).find(canRun);
    if (!transfer) return;
    const abortController = new AbortController();
    // The transfer starts after `running` is set, because its store updates re-enter this function.
    const completion = Promise.resolve().then(() => runTransfer(transfer, abortController.signal));
    running = { key: getPackKey(transfer.ref), abortController, completion };
  }

  const unsubscribers = [
    stores.packTransfers.subscribe(reconcileQueue),
    stores.connection.subscribe(reconcileQueue),
    stores.settings.subscribe(reconcileQueue),
    services.lifecycle.subscribe(reconcileQueue),
  ];
  reconcileQueue();
  // A killed app had no chance to save its progress.
  for (const key of Object.keys(stores.packTransfers.getState().byKey))
    void saveProgress(context, key);

  return {
    async waitUntilStopped(key) {
      if (running?.key === key) await running.completion;
    },
    async dispose() {
      isDisposed = true;
      for (const unsubscribe of unsubscribers) unsubscribe();
      reconcileQueue();
      await running?.completion;
    },
  };
}
