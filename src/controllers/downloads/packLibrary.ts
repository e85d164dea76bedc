import type { PackManifest } from '@ambavi/contract';

import { getPackKey, type InstalledPack, type PackRef } from '@/domain/packs';

import type { CatalogueController } from '../catalogue/catalogueController';
import type { ControllerContext } from '../context';
import { deleteUnreferencedFiles } from './garbageCollection';
import {
  deleteInstalledPack,
  readInstalledPacks,
  readPackRecords,
  writeInstalledPack,
} from './installedPackFiles';
import { getOfflineMedia } from './offlineMedia';
import { getPackPath } from './packPaths';
import { deleteTransfer, updateTransfer } from './transferState';

/** The installed packs. Its operations run one at a time, so a collection sees every reference. */
export interface PackLibrary {
  /** Saves a transfer's manifest, which protects its files from garbage collection. */
  retainManifest(ref: PackRef, manifest: PackManifest): Promise<void>;
  /** Installs a pack whose files are all stored, and ends its transfer. */
  install(ref: PackRef, manifest: PackManifest): Promise<void>;
  uninstall(ref: PackRef): Promise<void>;
  /** Never rejects: what could not be deleted is left for the next collection. */
  collectGarbage(): Promise<void>;
}

export async function openPackLibrary(
  { services: { files }, stores }: ControllerContext,
  catalogue: Pick<CatalogueController, 'setInstalledPacks'>,
): Promise<PackLibrary> {
  const { installedByKey: initialPacks, unreadableFiles } = await readInstalledPacks(files);
  let lastOperation = Promise.resolve();

  function runExclusively(operation: () => Promise<void> | void): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function getInstalledPacks(): InstalledPack[] {
    return Object.values(stores.packs.getState().installedByKey);
  }

  function setInstalledPacks(installedByKey: Record<string, InstalledPack>): void {
    const packs = Object.values(installedByKey);
    stores.offlineMedia.setState(getOfflineMedia(packs));
    catalogue.setInstalledPacks(packs);
    stores.packs.setState({ installedByKey });
  }

  async function installPack(ref: PackRef, manifest: PackManifest): Promise<void> {
    const records = await readPackRecords(files, manifest);
    const sequenceNumber =
      Math.max(0, ...getInstalledPacks().map((pack) => pack.sequenceNumber)) + 1;
    const pack = { ref, sequenceNumber, manifest, records };
    while (unreadableFiles.some(({ path }) => path === getPackPath(pack))) pack.sequenceNumber += 1;
    await writeInstalledPack(files, pack);
    setInstalledPacks({ ...stores.packs.getState().installedByKey, [getPackKey(ref)]: pack });
    deleteTransfer(stores, getPackKey(ref));
  }

  async function uninstallPack(ref: PackRef): Promise<void> {
    const { [getPackKey(ref)]: pack, ...installedByKey } = stores.packs.getState().installedByKey;
    if (!pack) return;
    await deleteInstalledPack(files, pack);
    setInstalledPacks(installedByKey);
  }

  async function deleteGarbage(): Promise<void> {
    // An unreadable pack can refer to any file.
    if (unreadableFiles.length > 0) return;
    const transfers = Object.values(stores.packTransfers.getState().byKey);
    const transferManifests = transfers.flatMap((transfer) => transfer.manifest ?? []);
    await deleteUnreferencedFiles(files, getInstalledPacks(), transferManifests);
  }

  if (unreadableFiles[0]) stores.storageIssues.setState({ packs: unreadableFiles[0].status });
  if (Object.keys(initialPacks).length > 0) setInstalledPacks(initialPacks);

  return {
    retainManifest: (ref, manifest) =>
      runExclusively(() => updateTransfer(stores, getPackKey(ref), { manifest })),
    install: (ref, manifest) => runExclusively(() => installPack(ref, manifest)),
    uninstall: (ref) => runExclusively(() => uninstallPack(ref)),
    collectGarbage: () => runExclusively(deleteGarbage).catch(() => undefined),
  };
}
