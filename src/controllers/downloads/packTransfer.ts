import type { PackFile, PackManifest } from '@ambavi/contract';

import { ApiError } from '@/api/apiError';
import { rejectOnAbort, throwIfAborted } from '@/api/mediaAbort';
import { createMediaClient } from '@/api/mediaClient';
import { isTourOwned } from '@/domain/access';
import { getPackKey, getRequiredFreeBytes, type PackRef, sumSizeBytes } from '@/domain/packs';

import type { ControllerContext } from '../context';
import type { PurchaseController } from '../purchaseController';
import { type Authorizer, createAuthorizer } from './accessToken';
import { PackFailure } from './packFailure';
import { type PackInventory, readInventory, storeFiles } from './packFiles';
import type { PackLibrary } from './packLibrary';
import { type DownloadTiming, hasHttpStatus, runWithRetries } from './retry';
import { MAX_ARCHIVE_BYTES } from './tileArchive';

export interface TransferContext extends ControllerContext {
  library: PackLibrary;
  purchases: Pick<PurchaseController, 'requestAccessToken'>;
  timing: DownloadTiming;
}

function createPackAuthorizer(
  { stores, purchases }: TransferContext,
  ref: PackRef,
  signal: AbortSignal,
): Authorizer | null {
  if (ref.packType === 'guide') return null;
  const tour = stores.catalogue.getState().catalogue.tours.get(ref.ownerId);
  if (!tour) throw new PackFailure('unavailable', `tour "${ref.ownerId}" is not in the catalogue`);
  if (!isTourOwned(tour, stores.entitlements.getState().byProductId)) {
    throw new PackFailure('notOwned', `no Entitlement for tour "${tour.id}"`);
  }
  return createAuthorizer(() =>
    rejectOnAbort(purchases.requestAccessToken(tour.productId), signal),
  );
}

async function requestManifest(
  { api, timing }: TransferContext,
  ref: PackRef,
  signal: AbortSignal,
): Promise<PackManifest> {
  const requestOnce = (): Promise<PackManifest> =>
    api.getManifest(ref.packType, ref.ownerId, ref.lang).catch((error: unknown) => {
      if (!hasHttpStatus(error, 404)) throw error;
      throw new PackFailure('unavailable', `pack "${getPackKey(ref)}" is not published`);
    });
  const manifest = await rejectOnAbort(
    runWithRetries(requestOnce, timing.retryDelaysMs, signal),
    signal,
  );
  for (const { url, fileType, sizeBytes } of manifest.files) {
    if (fileType === 'tiles' && sizeBytes > MAX_ARCHIVE_BYTES) {
      throw new Error(`${url}: sizeBytes ${sizeBytes} exceeds ${MAX_ARCHIVE_BYTES}`);
    }
  }
  return manifest;
}

async function assertFreeSpace(
  { services }: TransferContext,
  manifest: PackManifest,
  bytesDone: number,
): Promise<void> {
  const requiredBytes = getRequiredFreeBytes(sumSizeBytes(manifest.files), bytesDone);
  const freeBytes = await services.files.getFreeSpaceBytes();
  if (freeBytes >= requiredBytes) return;
  throw new PackFailure('notEnoughStorage', `${freeBytes} bytes free, ${requiredBytes} required`);
}

/** Updates the store once per percent, however small the parts of a response are. */
function createProgressReporter(
  { stores }: TransferContext,
  key: string,
  manifest: PackManifest,
  inventory: PackInventory,
): (file: PackFile, fileBytesDone: number) => void {
  const bytesTotal = sumSizeBytes(manifest.files);
  const getPercent = (byteCount: number): number => Math.floor((100 * byteCount) / bytesTotal);
  const bytesByUrl = new Map(inventory.partialBytesByUrl);
  let { bytesDone } = inventory;
  stores.packs.setState({ activeTransfer: { key, bytesDone } });

  return (file, fileBytesDone) => {
    const previousPercent = getPercent(bytesDone);
    bytesDone += fileBytesDone - (bytesByUrl.get(file.url) ?? 0);
    bytesByUrl.set(file.url, fileBytesDone);
    if (getPercent(bytesDone) === previousPercent) return;
    stores.packs.setState({ activeTransfer: { key, bytesDone } });
  };
}

/** Downloads what the pack lacks and installs it. Rejects when it fails or `stopSignal` aborts. */
export async function transferPack(
  context: TransferContext,
  ref: PackRef,
  stopSignal: AbortSignal,
): Promise<void> {
  const { services, api, library, timing } = context;
  const { files } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const abort = (): void => abortController.abort();
  throwIfAborted(stopSignal);
  stopSignal.addEventListener('abort', abort);

  const authorize = createPackAuthorizer(context, ref, signal);
  const manifest = await requestManifest(context, ref, signal);
  await library.retainManifest(ref, manifest);
  const inventory = await readInventory(files, manifest);
  const reportProgress = createProgressReporter(context, getPackKey(ref), manifest, inventory);
  await assertFreeSpace(context, manifest, inventory.bytesDone);
  const mediaClient = createMediaClient(services.fetch, timing.idleTimeoutMs, signal);
  const { tileRegionId } = manifest;
  const { retryDelaysMs } = timing;
  try {
    await storeFiles(
      { files, api, mediaClient, authorize, reportProgress, tileRegionId, retryDelaysMs, signal },
      inventory.missingFiles,
      abort,
    );
    throwIfAborted(signal);
    await library.install(ref, manifest);
  } catch (error) {
    // File errors have no portable code, so a full disk is recognised by its free space.
    if (!(error instanceof ApiError) && !stopSignal.aborted) {
      await assertFreeSpace(context, manifest, (await readInventory(files, manifest)).bytesDone);
    }
    throw error;
  }
}
