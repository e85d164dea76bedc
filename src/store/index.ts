import type { StoreApi } from 'zustand/vanilla';

import { getDefaultLanguage } from '@/domain/language';
import type { Services } from '@/services';

import { type CatalogueState, createCatalogueStore } from './catalogueStore';
import { type ConnectionState, createConnectionStore } from './connectionStore';
import { type EntitlementState, openEntitlementStore } from './entitlementStore';
import { createLocationStore, type LocationState } from './locationStore';
import { createOfflineMediaStore, type OfflineMediaState } from './offlineMediaStore';
import {
  createPackStore,
  openPackTransferStore,
  type PackStoreState,
  type PackTransferState,
} from './packStore';
import type { PersistedStore } from './persistedStore';
import { openPlaybackLogStore, type PlaybackLog } from './playbackLogStore';
import { createPlayerStore, type PlayerState } from './playerStore';
import { createPurchaseStore, type PurchaseState } from './purchaseStore';
import { openSettingsStore, type Settings } from './settingsStore';
import { createStorageIssueStore, type StorageIssueStore } from './storageIssueStore';
import { openTourSessionStore, type TourSessionState } from './tourSessionStore';
import { openTripLegStore, type TripLegState } from './tripLegStore';
import { openTripStore, type TripState } from './tripStore';

export interface Stores {
  storageIssues: StorageIssueStore;
  settings: PersistedStore<Settings>;
  entitlements: PersistedStore<EntitlementState>;
  playbackLog: PersistedStore<PlaybackLog>;
  tourSession: PersistedStore<TourSessionState>;
  trips: PersistedStore<TripState>;
  tripLegs: PersistedStore<TripLegState>;
  packTransfers: PersistedStore<PackTransferState>;
  packs: StoreApi<PackStoreState>;
  catalogue: StoreApi<CatalogueState>;
  connection: StoreApi<ConnectionState>;
  location: StoreApi<LocationState>;
  offlineMedia: StoreApi<OfflineMediaState>;
  player: StoreApi<PlayerState>;
  purchases: StoreApi<PurchaseState>;
}

export async function openStores(services: Services): Promise<Stores> {
  const persistence = { storage: services.storage, issues: createStorageIssueStore() };
  const defaultLanguage = getDefaultLanguage(services.device.getLanguageCode());
  return {
    storageIssues: persistence.issues,
    settings: await openSettingsStore(persistence, defaultLanguage),
    entitlements: await openEntitlementStore(persistence),
    playbackLog: await openPlaybackLogStore(persistence),
    tourSession: await openTourSessionStore(persistence),
    trips: await openTripStore(persistence),
    tripLegs: await openTripLegStore(persistence),
    packTransfers: await openPackTransferStore(persistence),
    packs: createPackStore(),
    catalogue: createCatalogueStore(),
    connection: createConnectionStore(await services.network.getConnectionType()),
    location: createLocationStore(await services.location.getAccess()),
    offlineMedia: createOfflineMediaStore(),
    player: createPlayerStore(),
    purchases: createPurchaseStore(),
  };
}
