import { afterEach, beforeEach, vi } from 'vitest';

import { createAudioTrack, mediaByUrl } from '../../../../dev/fakes/catalogue/fixedMedia';
import { TOURS } from '../../../../dev/fakes/catalogue/fixedRecords';
import { SIGHTS } from '../../../../dev/fakes/catalogue/fixedSights';
import { createHeadlessServices } from '../../../../dev/fakes/createHeadlessServices';
import { launchControllers } from './launchControllers';

export { createHeadlessServices, mediaByUrl, TOURS };

export const TOUR_PACK = { packType: 'tour', ownerId: 'old-tbilisi', lang: 'en' } as const;
export const GUIDE_PACK = { packType: 'guide', ownerId: 'tbilisi', lang: 'en' } as const;
export const AUDIO_URL = SIGHTS.metekhi.audio.en.url;
export const AUDIO_BYTES = mediaByUrl.get(AUDIO_URL);

export function installFakeTimers() {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }));
  afterEach(() => void vi.useRealTimers());
}

/** Runs everything that is due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await new Promise((resolve) => setImmediate(resolve));
  await vi.advanceTimersByTimeAsync(durationMs);
  await new Promise((resolve) => setImmediate(resolve));
}

export async function launchApp(services = createHeadlessServices()) {
  const app = await launchControllers(services);
  await advanceTime();
  return app;
}

export async function launchWithOwnedTour(options?) {
  const app = await launchApp(createHeadlessServices(options));
  await app.purchases.buy(TOURS.oldTbilisi.productId);
  return app;
}

export async function downloadPack(app, ref = TOUR_PACK) {
  app.downloads.start(ref);
  await advanceTime();
}

export async function launchWithInstalledTour() {
  const app = await launchWithOwnedTour();
  await downloadPack(app);
  return app;
}

/** Launches on a copy of the app's storage and files as they are now. */
export function restartApp(app, connectionType = 'wifi') {
  return launchApp(createHeadlessServices({ restartFrom: app.services, connectionType }));
}

export function getCatalogue(app) {
  return app.stores.catalogue.getState().catalogue;
}

export function listPaths(app, directoryPath) {
  return [...app.services.files.contents.keys()].filter((path) => path.startsWith(directoryPath));
}

export function listMediaRequests(app, url = '/media/') {
  return app.services.faults.requests.filter(({ path }) => path.startsWith(url));
}

/** Returns the bytes that the player would read for a sight, or `undefined` if it would stream. */
export function readOfflineAudio(app, sightId, lang = 'en') {
  const track = getCatalogue(app).sights.get(sightId).audio[lang];
  return app.services.files.contents.get(
    app.stores.offlineMedia.getState().pathsByUrl.get(track.url),
  );
}

/** Answers the next `requestCount` requests for `url` with `createResponse`. */
export function interceptMedia(app, url, createResponse, requestCount = Infinity) {
  let remainingCount = requestCount;
  app.services.faults.interceptRequest = ({ path }) =>
    path === url && remainingCount-- > 0 ? createResponse() : undefined;
}

/** The next request for the Metekhi track gets `byteCount` bytes and then nothing. */
export function stallAudio(app, byteCount) {
  const start = (stream) => stream.enqueue(AUDIO_BYTES.slice(0, byteCount));
  interceptMedia(
    app,
    AUDIO_URL,
    () => new Response(new ReadableStream({ start }), { status: 206 }),
    1,
  );
}

export function publishSight(app, sightId, change) {
  const { server } = app.services;
  const sights = server.getRecords().sights;
  server.publish({
    sights: sights.map((sight) => (sight.id === sightId ? { ...sight, ...change } : sight)),
  });
}

/** Publishes another English track for Metekhi, syncs, and returns its URL. */
export async function publishNewTrack(app) {
  const track = createAudioTrack('metekhi/en/second-recording');
  publishSight(app, 'metekhi', { audio: { ...SIGHTS.metekhi.audio, en: track } });
  await app.catalogue.sync();
  return track.url;
}
