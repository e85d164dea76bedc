import './testing/mockExpoModules';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { getMediaFileName, type Sight } from '@ambavi/contract';

import { createApp } from '@/createApp';

import { TOURS } from '../../../dev/fakes/catalogue/fixedRecords';
import { SIGHTS } from '../../../dev/fakes/catalogue/fixedSights';
import { createFakeBilling } from '../../../dev/fakes/fakeBilling';
import { createFakeServer, FAKE_API_URL } from '../../../dev/fakes/fakeServer';
import { createDeviceServices } from './createDeviceServices';
import { resetAppState, setAppState } from './testing/appStateMock';
import { audioMock } from './testing/expoAudioMock';
import { deliverPositions, locationMock } from './testing/expoLocationMock';
import { setNetworkType } from './testing/expoNetworkMock';
import { flushNativeQueue } from './testing/nativeQueue';

const { metekhi, abanotubani, narikala, synagogue } = SIGHTS;
const unsubscribeFunctions: (() => void)[] = [];

/** Disconnects the running app from the module-scope location task, as the end of its process does. */
function killApp() {
  unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
  resetAppState();
}

async function launchApp() {
  const services = createDeviceServices(FAKE_API_URL);
  const app = await createApp({
    ...services,
    fetch: createFakeServer().fetch,
    billing: createFakeBilling(),
    location: {
      ...services.location,
      subscribe(listener) {
        const unsubscribe = services.location.subscribe(listener);
        unsubscribeFunctions.push(unsubscribe);
        return unsubscribe;
      },
    },
  });
  await flushNativeQueue();
  return app;
}

/** From here on no timer fires and nothing renders, as on Android with the screen off. */
async function startTourAndLockScreen() {
  const app = await launchApp();
  const tour = TOURS.oldTbilisi;
  await app.controllers.purchases.buy(tour.productId);
  app.controllers.downloads.start({ packType: 'tour', ownerId: tour.id, lang: 'en' });
  while (app.stores.offlineMedia.getState().pathsByUrl.size === 0) {
    await jest.advanceTimersByTimeAsync(10);
    await flushNativeQueue();
  }
  setNetworkType('NONE');
  app.controllers.tourSession.start(tour);
  await flushNativeQueue();
  setAppState('background');
  await flushNativeQueue();
  return app;
}

async function walkTo(...stops: Sight[]) {
  await deliverPositions(...stops);
  await flushNativeQueue();
}

async function finishTrack() {
  audioMock.player.finishTrack();
  await flushNativeQueue();
}

function expectPlayed(...stops: Sight[]) {
  const expectedUris = stops.map(
    (stop) => `file:///data/documents/ambavi/media/${getMediaFileName(stop.audio.en!.url)}`,
  );
  expect(audioMock.player.starts.map(({ uri }) => uri)).toEqual(expectedUris);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await AsyncStorage.clear();
});
afterEach(() => {
  killApp();
  jest.useRealTimers();
});

it('plays a stop from its file and shows it on the lock screen', async () => {
  await startTourAndLockScreen();

  await walkTo(abanotubani);

  expectPlayed(abanotubani);
  expect(audioMock.player.lockScreenMetadata).toMatchObject({
    title: 'Sulphur Baths',
    artist: 'Tbilisi',
    artworkUrl: expect.stringMatching(/^file:/),
  });
});

it('starts a queued stop when the playing one ends', async () => {
  await startTourAndLockScreen();
  await walkTo(metekhi);
  await walkTo(abanotubani);
  expectPlayed(metekhi);

  await finishTrack();

  expectPlayed(metekhi, abanotubani);
});

it('holds the queue while a call has paused the audio', async () => {
  await startTourAndLockScreen();
  await walkTo(metekhi);

  audioMock.player.pause();
  await walkTo(abanotubani);

  expectPlayed(metekhi);
  expect(audioMock.player.playing).toBe(false);
});

it('stays paused at 42 s after a call starts and ends', async () => {
  const app = await startTourAndLockScreen();
  await walkTo(metekhi);
  audioMock.player.update({ currentTime: 42 });
  app.controllers.playback.togglePause();

  for (const isInCall of [true, false]) {
    audioMock.player.isInCall = isInCall;
    audioMock.player.update({});
    setAppState(isInCall ? 'background' : 'active');
    await flushNativeQueue();
  }

  expect(audioMock.player.playing).toBe(false);
  expect(app.stores.player.getState()).toMatchObject({ status: 'paused', positionS: 42 });
});

it('stops location updates at End tour', async () => {
  const app = await startTourAndLockScreen();
  expect(locationMock.tasks.size).toBe(1);

  app.controllers.tourSession.end();
  await flushNativeQueue();

  expect(locationMock.tasks.size).toBe(0);
});

it('stops location updates once every stop has triggered, and plays the rest', async () => {
  await startTourAndLockScreen();

  for (const stop of [metekhi, abanotubani, narikala, synagogue]) await walkTo(stop);
  expect(locationMock.tasks.size).toBe(0);
  for (let trackCount = 0; trackCount < 3; trackCount += 1) await finishTrack();

  expectPlayed(metekhi, abanotubani, narikala, synagogue);
});

it('continues the tour when the system relaunches the app in the background', async () => {
  await startTourAndLockScreen();
  await walkTo(metekhi);
  await finishTrack();
  killApp();
  setAppState('background');

  await launchApp();
  await walkTo(metekhi, narikala);

  expectPlayed(narikala);
});

it('stops a location task that an earlier launch left without a tour', async () => {
  await startTourAndLockScreen();
  killApp();
  await AsyncStorage.clear();

  await launchApp();

  expect(locationMock.tasks.size).toBe(0);
});
