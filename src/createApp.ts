import { createApiClient } from './api/apiClient';
import {
  type CatalogueController,
  createCatalogueController,
} from './controllers/catalogue/catalogueController';
import type { ControllerContext } from './controllers/context';
import {
  createDownloadController,
  type DownloadController,
} from './controllers/downloads/downloadController';
import {
  createLocationController,
  type LocationController,
} from './controllers/locationController';
import {
  createPlaybackController,
  type PlaybackController,
} from './controllers/playback/playbackController';
import {
  createPurchaseController,
  type PurchaseController,
} from './controllers/purchaseController';
import {
  createTourSessionController,
  type TourSessionController,
} from './controllers/tourSessionController';
import type { Services } from './services';
import { openStores } from './store';

export interface App extends ControllerContext {
  controllers: {
    catalogue: CatalogueController;
    downloads: DownloadController;
    location: LocationController;
    playback: PlaybackController;
    purchases: PurchaseController;
    tourSession: TourSessionController;
  };
}

/** Loads the local data and starts the controllers. Needs neither React nor the network. */
export async function createApp(services: Services): Promise<App> {
  const context = { services, stores: await openStores(services), api: createApiClient(services) };
  const catalogue = await createCatalogueController(context);
  const purchases = createPurchaseController(context);
  const downloads = await createDownloadController(context, { catalogue, purchases });
  const location = createLocationController(context);
  const playback = createPlaybackController(context, purchases);
  const tourSession = createTourSessionController(context, { location, playback });
  return {
    ...context,
    controllers: { catalogue, downloads, location, playback, purchases, tourSession },
  };
}
