import type { LocationAccess } from '@/domain/location';
import type { Services } from '@/services';
import type { ConnectionType } from '@/services/network';

import { type ApiFaults, createApiFaults } from './apiFaults';
import { createFakeAudio, type FakeAudio } from './fakeAudio';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeServer, FAKE_API_URL, type FakeServer } from './fakeServer';
import { createFakeStorage, type FakeStorage } from './fakeStorage';

export interface HeadlessServices extends Services {
  audio: FakeAudio;
  billing: FakeBilling;
  device: FakeDevice;
  files: FakeFiles;
  lifecycle: FakeLifecycle;
  location: FakeLocation;
  network: FakeNetwork;
  storage: FakeStorage;
  server: FakeServer;
  faults: ApiFaults;
  storeAccount: FakeStorage;
}

export interface FakeServiceOptions {
  connectionType?: ConnectionType;
  locationAccess?: LocationAccess;
  languageCode?: string | null;
  /**
   * The services of an earlier launch. The server and the store account carry over; storage and
   * files are copied, so that the earlier app cannot write to them any more.
   */
  restartFrom?: HeadlessServices;
  /** The same as `restartFrom`, with empty storage and files. */
  reinstallFrom?: HeadlessServices;
}

const renderNothing = (): null => null;

/** Fakes of every service with no React Native import, so they run in Node. Views render nothing. */
export function createHeadlessServices(options: FakeServiceOptions = {}): HeadlessServices {
  const { restartFrom, reinstallFrom } = options;
  const previous = restartFrom ?? reinstallFrom;
  const network = createFakeNetwork(options.connectionType);
  const server = previous?.server ?? createFakeServer();
  const storeAccount = previous?.storeAccount ?? createFakeStorage();
  const faults = createApiFaults(server.fetch, network);
  const storage = createFakeStorage();
  storage.values = new Map(restartFrom?.storage.values);
  return {
    apiUrl: FAKE_API_URL,
    fetch: faults.fetch,
    audio: createFakeAudio(),
    billing: createFakeBilling({ network, accountStorage: storeAccount }),
    device: createFakeDevice(options.languageCode),
    files: createFakeFiles(new Map(restartFrom?.files.contents)),
    lifecycle: createFakeLifecycle(),
    location: createFakeLocation(options.locationAccess),
    network,
    storage,
    map: {
      View: renderNothing,
      Marker: renderNothing,
      Line: renderNothing,
      usesRegionTilesOnline: false,
    },
    DatePicker: renderNothing,
    server,
    faults,
    storeAccount,
  };
}
