import { createApiClient } from '@/api/apiClient';
import { findPackSummary, getPackKey } from '@/domain/packs';
import { getPackStatus } from '@/domain/packsStatus';
import { openStores } from '@/store';

import { createCatalogueController } from '../../catalogue/catalogueController';
import { createPurchaseController } from '../../purchaseController';
import { createDownloadController } from '../downloadController';

/** Starts the stores and the catalogue, purchase and download controllers, as a launch does. */
export async function launchControllers(services, timing?) {
  const stores = await openStores(services);
  const context = { services, stores, api: createApiClient(services) };
  const catalogue = await createCatalogueController(context);
  const purchases = createPurchaseController(context);
  const downloads = await createDownloadController(context, { catalogue, purchases, timing });

  function getStatus(ref) {
    const key = getPackKey(ref);
    const { installedByKey, activeTransfer } = stores.packs.getState();
    return getPackStatus({
      summary: findPackSummary(stores.catalogue.getState().catalogue, ref),
      installed: installedByKey[key],
      transfer: stores.packTransfers.getState().byKey[key],
      activeBytesDone: activeTransfer?.key === key ? activeTransfer.bytesDone : null,
      policy: { ...stores.connection.getState(), ...stores.settings.getState() },
    });
  }

  async function dispose() {
    catalogue.dispose();
    await downloads.dispose();
  }

  return { services, stores, catalogue, purchases, downloads, getStatus, dispose };
}
