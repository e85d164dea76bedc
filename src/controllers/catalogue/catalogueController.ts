import { applyCatalogueResponse, type CatalogueResponse } from '@ambavi/contract';

import { EMPTY_RECORDS } from '@/domain/catalogue';
import type { InstalledPack } from '@/domain/packs';
import { overlayInstalledPacks } from '@/domain/packsOverlay';
import type { ConnectionType } from '@/services/network';

import type { ControllerContext } from '../context';
import { openCatalogueCache } from './catalogueCache';
import { getSyncIntervalMs } from './syncInterval';

export interface CatalogueController {
  /** Never rejects: a failure sets `isServerUnreachable`. Also repeats a failed cache write. */
  sync(): Promise<void>;
  /** Replaces the packs whose records overlay the server's in the `catalogue` store. */
  setInstalledPacks(packs: InstalledPack[]): void;
  /** Stops the interval and the subscriptions. */
  dispose(): void;
}

/** Resolves once the cached catalogue is in the store. The first sync continues after that. */
export async function createCatalogueController({
  services: { device, files, lifecycle, network },
  stores,
  api,
}: ControllerContext): Promise<CatalogueController> {
  const cache = await openCatalogueCache(files, stores.storageIssues);
  let snapshot = cache.initialSnapshot;
  let installedPacks: InstalledPack[] = [];
  let runningSync: Promise<void> | null = null;
  let isResyncNeeded = false;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function updateCatalogueStore(): void {
    if (!snapshot && installedPacks.length === 0 && !stores.catalogue.getState().isLoaded) return;
    const { lang } = stores.settings.getState();
    stores.catalogue.setState({
      catalogue: overlayInstalledPacks(snapshot?.records ?? EMPTY_RECORDS, installedPacks, lang),
      isLoaded: snapshot !== null || installedPacks.length > 0,
    });
  }

  function setServerUnreachable(isServerUnreachable: boolean): void {
    if (stores.connection.getState().isServerUnreachable === isServerUnreachable) return;
    stores.connection.setState({ isServerUnreachable });
  }

  function applyResponse(response: CatalogueResponse, since: string | null): void {
    // A server that has never published must not empty the cache.
    if (response.cursor === null) return;
    if (response.cursor === since && !response.isFullSnapshot) return;
    const records = applyCatalogueResponse(snapshot?.records ?? EMPTY_RECORDS, response);
    snapshot = { appVersion: device.appVersion, cursor: response.cursor, records };
    updateCatalogueStore();
  }

  async function requestChanges(): Promise<void> {
    if (stores.connection.getState().connectionType === 'none') return;
    const since = snapshot?.appVersion === device.appVersion ? snapshot.cursor : null;
    const response = await api.getCatalogue(since).catch(() => null);
    if (isDisposed) return;
    if (response) applyResponse(response, since);
    setServerUnreachable(response === null);
  }

  function scheduleSync(): void {
    clearTimeout(syncTimer);
    const { connectionType, isServerUnreachable } = stores.connection.getState();
    if (isDisposed || connectionType === 'none' || !lifecycle.isForeground()) return;
    const intervalMs = getSyncIntervalMs(snapshot?.records, isServerUnreachable);
    syncTimer = setTimeout(syncAutomatically, intervalMs);
  }

  async function runSync(): Promise<void> {
    do {
      isResyncNeeded = false;
      await requestChanges();
      if (snapshot && !isDisposed) await cache.save(snapshot);
    } while (isResyncNeeded && !isDisposed);
    runningSync = null;
    if (stores.catalogue.getState().isSyncing) stores.catalogue.setState({ isSyncing: false });
    scheduleSync();
  }

  function startSync(isVisible: boolean): Promise<void> {
    // The running request may predate the event that asks for this sync, such as a reconnection.
    isResyncNeeded = true;
    if (isVisible) stores.catalogue.setState({ isSyncing: true });
    runningSync ??= runSync();
    return runningSync;
  }

  /** Sets `isSyncing` only while there is no catalogue to show. */
  function syncAutomatically(): void {
    const isConnected = stores.connection.getState().connectionType !== 'none';
    void startSync(isConnected && !stores.catalogue.getState().isLoaded);
  }

  function setConnectionType(connectionType: ConnectionType): void {
    if (isDisposed || stores.connection.getState().connectionType === connectionType) return;
    stores.connection.setState({ connectionType });
    syncAutomatically();
  }

  /** A suspended app receives no network events. */
  function refreshConnectionType(): void {
    network.getConnectionType().then(setConnectionType, () => undefined);
  }

  const unsubscribers = [
    network.subscribe(setConnectionType),
    lifecycle.subscribe((isForeground) => {
      if (!isForeground) return clearTimeout(syncTimer);
      refreshConnectionType();
      syncAutomatically();
    }),
    stores.settings.subscribe(({ lang }, previous) => {
      if (lang !== previous.lang && installedPacks.length > 1) updateCatalogueStore();
    }),
  ];
  updateCatalogueStore();
  refreshConnectionType();
  syncAutomatically();

  return {
    sync: () => startSync(true),
    setInstalledPacks(packs) {
      installedPacks = packs;
      updateCatalogueStore();
    },
    dispose() {
      isDisposed = true;
      clearTimeout(syncTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
