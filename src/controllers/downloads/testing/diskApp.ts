import { createFakeStorage } from '../../../../dev/fakes/fakeStorage';
import { createHeadlessServices } from '../../../../dev/fakes/createHeadlessServices';
import { googleSigner } from '../../../../server/src/testing/testServer.ts';
import { createDiskFiles } from './diskFiles';
import { launchControllers } from './launchControllers';

const PRODUCT_ID = 'product.old-town';
const ENTITLEMENT = {
  productId: PRODUCT_ID,
  tourId: 'old-town',
  purchasedAt: '2026-01-01T00:00:00.000Z',
  source: 'store',
  receipt: googleSigner.signReceipt({ productId: PRODUCT_ID }),
};

/** A phone that owns the tour. Its files and storage persist across launches. */
export function createDiskPhone(apiUrl, rootDirectory, timing?) {
  const storage = createFakeStorage();
  return {
    async launch({ killAtChange = Infinity, connectionType = 'wifi' } = {}) {
      const files = createDiskFiles(rootDirectory, killAtChange);
      async function setItem(key, value) {
        if (files.isKilled()) throw new Error(`cannot write "${key}": the app was killed`);
        await storage.setItem(key, value);
      }
      const services = {
        ...createHeadlessServices({ connectionType }),
        apiUrl,
        fetch,
        files,
        storage: { ...storage, setItem },
      };
      const app = await launchControllers(services, timing);
      app.stores.entitlements.setState({ byProductId: { [PRODUCT_ID]: ENTITLEMENT } });
      return app;
    },
  };
}

/** Resolves once the app has been killed, or no transfer is queued or running. */
export async function waitUntilIdle({ services, stores }) {
  const isBusy = () =>
    Object.values(stores.packTransfers.getState().byKey).some(({ state }) => state === 'queued');
  while (isBusy() && !services.files.isKilled())
    await new Promise((resolve) => setTimeout(resolve, 5));
}
