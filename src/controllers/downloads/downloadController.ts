import { findPackSummary, getPackKey, type PackRef, packRefSchema } from '@/domain/packs';

import type { CatalogueController } from '../catalogue/catalogueController';
import type { ControllerContext } from '../context';
import type { PurchaseController } from '../purchaseController';
import { openPackLibrary } from './packLibrary';
import { DEFAULT_TIMING, type DownloadTiming } from './retry';
import { startTransferQueue } from './transferQueue';
import { deleteTransfer, findTransfer, setTransfer, updateTransfer } from './transferState';

/** Reports in the `packs` and `packTransfers` stores. No promise rejects. */
export interface DownloadController {
  /** Queues a download, an update or a retry. Does nothing for a pack that is up to date. */
  start(ref: PackRef): void;
  pause(ref: PackRef): void;
  /** Queues a paused or failed transfer again. */
  resume(ref: PackRef): void;
  /** Exempts this one transfer from "Wi-Fi only". */
  allowAnyNetwork(ref: PackRef): void;
  /** Ends the transfer and deletes what it received. An installed version stays. */
  cancel(ref: PackRef): Promise<void>;
  /** Deletes the installed version and the transfer. Resolves to `false` after a file error. */
  remove(ref: PackRef): Promise<boolean>;
  /** Updates `freeBytes` in the `packs` store. */
  measureFreeSpace(): Promise<void>;
  /** Stops the running transfer, which stays queued, and the subscriptions. */
  dispose(): Promise<void>;
}

interface DownloadDependencies {
  catalogue: Pick<CatalogueController, 'setInstalledPacks'>;
  purchases: Pick<PurchaseController, 'requestAccessToken'>;
  timing?: DownloadTiming;
}

/** Resolves once the installed packs are in the stores. Queued transfers continue after that. */
export async function createDownloadController(
  context: ControllerContext,
  { catalogue, purchases, timing = DEFAULT_TIMING }: DownloadDependencies,
): Promise<DownloadController> {
  const { services, stores } = context;
  const library = await openPackLibrary(context, catalogue);
  const startupCollection = library.collectGarbage();
  const queue = startTransferQueue(
    { ...context, library, purchases, timing },
    () => void measureFreeSpace(),
  );

  async function measureFreeSpace(): Promise<void> {
    stores.packs.setState({
      freeBytes: await services.files.getFreeSpaceBytes().catch(() => null),
    });
  }

  function isUpToDate(ref: PackRef): boolean {
    const installed = stores.packs.getState().installedByKey[getPackKey(ref)];
    const summary = findPackSummary(stores.catalogue.getState().catalogue, ref);
    return installed !== undefined && installed.manifest.version >= (summary?.version ?? 0);
  }

  function resumeTransfer(ref: PackRef): void {
    updateTransfer(stores, getPackKey(ref), { state: 'queued', error: null });
  }

  async function stopTransfer(ref: PackRef): Promise<void> {
    deleteTransfer(stores, getPackKey(ref));
    await queue.waitUntilStopped(getPackKey(ref));
  }

  async function reclaimSpace(): Promise<void> {
    await library.collectGarbage();
    await measureFreeSpace();
  }

  return {
    start(ref) {
      if (findTransfer(stores, getPackKey(ref))) return resumeTransfer(ref);
      if (isUpToDate(ref)) return;
      setTransfer(stores, getPackKey(ref), {
        ref: packRefSchema.parse(ref),
        state: 'queued',
        error: null,
        allowsAnyNetwork: false,
        bytesDone: 0,
        manifest: null,
      });
    },
    pause: (ref) => updateTransfer(stores, getPackKey(ref), { state: 'paused', error: null }),
    resume: resumeTransfer,
    allowAnyNetwork: (ref) => updateTransfer(stores, getPackKey(ref), { allowsAnyNetwork: true }),
    async cancel(ref) {
      await stopTransfer(ref);
      await reclaimSpace();
    },
    async remove(ref) {
      await stopTransfer(ref);
      const isRemoved = await library.uninstall(ref).then(
        () => true,
        () => false,
      );
      await reclaimSpace();
      return isRemoved;
    },
    measureFreeSpace,
    async dispose() {
      await Promise.all([startupCollection, queue.dispose()]);
    },
  };
}
