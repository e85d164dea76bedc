import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { getAudioAvailability, getSightAccess, isTourListed } from '@/domain/access';

import {
  advanceTime,
  AUDIO_BYTES,
  AUDIO_URL,
  createHeadlessServices,
  downloadPack,
  getCatalogue,
  GUIDE_PACK,
  installFakeTimers,
  interceptMedia,
  launchApp,
  launchWithInstalledTour,
  launchWithOwnedTour,
  listMediaRequests,
  listPaths,
  mediaByUrl,
  publishNewTrack,
  readOfflineAudio,
  restartApp,
  stallAudio,
  TOUR_PACK,
  TOURS,
} from './testing/fakeApp';

installFakeTimers();

function getTbilisiRegion(app) {
  return app.stores.offlineMedia.getState().tileRegionsByDestinationId.get('tbilisi');
}

function listPackPaths(app) {
  return listPaths(app, '').filter((path) => !path.startsWith('catalogue/'));
}

describe('updates', () => {
  it('marks a pack outdated and keeps playing its own track', async () => {
    const app = await launchWithInstalledTour();

    await publishNewTrack(app);

    expect(app.getStatus(TOUR_PACK)).toMatchObject({ state: 'outdated', isInstalled: true });
    expect(readOfflineAudio(app, 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('transfers only the changed track and the texts', async () => {
    const app = await launchWithInstalledTour();
    const trackUrl = await publishNewTrack(app);
    app.services.faults.requests.length = 0;

    await downloadPack(app);

    const textUrl = app.services.server.getManifest('tour', 'old-tbilisi', 'en').files[0].url;
    expect(
      listMediaRequests(app)
        .map(({ path }) => path)
        .sort(),
    ).toEqual([trackUrl, textUrl].sort());
    expect(readOfflineAudio(app, 'metekhi')).toEqual(mediaByUrl.get(trackUrl));
  });

  it('deletes the superseded files', async () => {
    const app = await launchWithInstalledTour();
    await publishNewTrack(app);

    await downloadPack(app);

    expect(listPaths(app, AUDIO_URL.slice(1))).toEqual([]);
    expect(listPaths(app, 'packs/')).toHaveLength(1);
  });

  it('keeps the installed version through a failed update and a restart', async () => {
    const app = await launchWithInstalledTour();
    interceptMedia(app, await publishNewTrack(app), () => new Response(null, { status: 500 }));
    await downloadPack(app);
    await advanceTime(40_000);

    const restartedApp = await restartApp(app, 'none');

    expect(restartedApp.getStatus(TOUR_PACK)).toMatchObject({ state: 'failed', isInstalled: true });
    expect(readOfflineAudio(restartedApp, 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('returns to the installed files when an update is cancelled', async () => {
    const app = await launchWithInstalledTour();
    const installedPaths = listPackPaths(app);
    interceptMedia(app, await publishNewTrack(app), () => new Promise(() => {}));
    await downloadPack(app);

    await app.downloads.cancel(TOUR_PACK);

    expect(app.getStatus(TOUR_PACK).state).toBe('outdated');
    expect(listPackPaths(app)).toEqual(installedPaths);
  });

  it('copies an unchanged archive into a new version of the region', async () => {
    const app = await launchWithInstalledTour();
    const manifest = app.services.server.getManifest('tour', 'old-tbilisi', 'en');
    const tileCount = listPaths(app, 'tiles/tbilisi-1/').length;
    await publishNewTrack(app);
    interceptMedia(app, '/packs/old-tbilisi', () =>
      Response.json({ ...manifest, version: 2, tileRegionId: 'tbilisi-2' }),
    );
    app.services.faults.requests.length = 0;

    await downloadPack(app);

    expect(listMediaRequests(app)).toEqual([]);
    expect(listPaths(app, 'tiles/tbilisi-2/')).toHaveLength(tileCount);
    expect(listPaths(app, 'tiles/tbilisi-1/')).toEqual([]);
  });
});

describe('deletion', () => {
  it('keeps the shared map and deletes only the files of the deleted pack', async () => {
    const app = await launchWithOwnedTour();
    await downloadPack(app, GUIDE_PACK);
    const guidePaths = listPackPaths(app);
    await downloadPack(app, TOUR_PACK);

    await app.downloads.remove(TOUR_PACK);

    expect(listPackPaths(app)).toEqual(guidePaths);
    expect(listPaths(app, `${getTbilisiRegion(app).directoryPath}/13/5115/3050`)).toHaveLength(1);
  });

  it('downloads a shared region once', async () => {
    const app = await launchWithInstalledTour();

    await downloadPack(app, GUIDE_PACK);

    expect(listMediaRequests(app).filter(({ path }) => path.endsWith('.zip'))).toHaveLength(1);
  });

  it('withdraws the tile region with the last pack', async () => {
    const app = await launchWithInstalledTour();
    expect(getTbilisiRegion(app)).toMatchObject({ tileRegionId: 'tbilisi-1', maxZoom: 17 });

    await app.downloads.remove(TOUR_PACK);

    expect(getTbilisiRegion(app)).toBeUndefined();
  });

  it('keeps the Entitlement', async () => {
    const app = await launchWithInstalledTour();

    await app.downloads.remove(TOUR_PACK);

    expect(app.stores.entitlements.getState().byProductId).toHaveProperty(
      TOURS.oldTbilisi.productId,
    );
  });

  it('leaves no file when a running download is deleted', async () => {
    const app = await launchWithOwnedTour();
    stallAudio(app, 8000);
    await downloadPack(app);

    await app.downloads.remove(TOUR_PACK);

    expect(app.getStatus(TOUR_PACK).state).toBe('none');
    expect(listPackPaths(app)).toEqual([]);
  });

  it('keeps the files of a running download when another pack is deleted', async () => {
    const app = await launchWithOwnedTour();
    await downloadPack(app, GUIDE_PACK);
    stallAudio(app, 8000);
    await downloadPack(app);

    await app.downloads.remove(GUIDE_PACK);
    await advanceTime(17_000);

    const { pathsByUrl } = app.stores.offlineMedia.getState();
    expect(listPaths(app, 'media/').sort()).toEqual([...pathsByUrl.values()].sort());
    expect(listPaths(app, 'tiles/tbilisi-1/13/')).toHaveLength(1);
  });
});

describe('offline use', () => {
  it('stores no path that depends on the documents directory', async () => {
    const app = await launchWithInstalledTour();
    const services = createHeadlessServices({ restartFrom: app.services, connectionType: 'none' });
    services.files.rootUri = 'file:///moved/';

    const restartedApp = await launchApp(services);

    const storedValues = [...services.storage.values.values(), ...services.files.contents.values()];
    expect(storedValues.filter((value) => Buffer.from(value).includes('file://'))).toEqual([]);
    expect(readOfflineAudio(restartedApp, 'metekhi')).toEqual(AUDIO_BYTES);
    expect(getTbilisiRegion(restartedApp).directoryPath).toBe('tiles/tbilisi-1');
  });

  it('switches texts but not audio to a language that is not downloaded', async () => {
    const app = await restartApp(await launchWithInstalledTour(), 'none');
    const russianPack = { ...TOUR_PACK, lang: 'ru' };

    app.stores.settings.setState({ lang: 'ru' });
    await downloadPack(app, russianPack);

    expect(getCatalogue(app).tours.get('old-tbilisi').title.ru).toBe('Старый Тбилиси');
    expect(readOfflineAudio(app, 'metekhi', 'ru')).toBeUndefined();
    expect(app.getStatus(russianPack)).toMatchObject({ state: 'queued', waitReason: 'offline' });
  });

  it('opens and plays an owned tour that the catalogue no longer has', async () => {
    const app = await launchWithInstalledTour();
    app.services.server.publish({ tours: [], sights: [] });
    await app.catalogue.sync();

    const restartedApp = await restartApp(app, 'none');

    const catalogue = getCatalogue(restartedApp);
    const { byProductId } = restartedApp.stores.entitlements.getState();
    const access = getSightAccess('metekhi', catalogue, byProductId);
    expect(isTourListed(catalogue.tours.get('old-tbilisi'), byProductId)).toBe(true);
    expect(getAudioAvailability(catalogue.sights.get('metekhi'), 'en', access)).toBe('available');
    expect(readOfflineAudio(restartedApp, 'metekhi')).toEqual(AUDIO_BYTES);
  });
});

describe('stored formats', () => {
  const readFixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

  it('opens version 1 of an installed pack', async () => {
    const services = createHeadlessServices({ connectionType: 'none' });
    await services.files.write(
      'packs/tour.old-tbilisi.en.1.json',
      readFixture('installedPack.v1.json'),
    );

    const app = await launchApp(services);

    expect(app.getStatus(TOUR_PACK).state).toBe('done');
    expect(getCatalogue(app).sights.get('metekhi').audio.en.durationSec).toBe(90);
  });

  it('opens version 1 of the transfers', async () => {
    const services = createHeadlessServices({ connectionType: 'none' });
    services.storage.values.set('packTransfers', readFixture('packTransfers.v1.json'));

    const app = await launchApp(services);

    expect(app.getStatus(GUIDE_PACK)).toMatchObject({ state: 'failed', error: 'downloadFailed' });
  });

  it('keeps the installed packs when the stored transfers are corrupt', async () => {
    const app = await launchWithInstalledTour();
    app.services.storage.values.set('packTransfers', '{"version":1,"sta');

    expect(readOfflineAudio(await restartApp(app, 'none'), 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('deletes nothing while a pack of a newer format exists', async () => {
    const app = await launchWithInstalledTour();
    await app.services.files.write(listPaths(app, 'packs/')[0], '{"version":2,"state":{}}');

    const restartedApp = await restartApp(app);

    expect(listPackPaths(restartedApp)).toEqual(listPackPaths(app));
    expect(restartedApp.stores.storageIssues.getState().packs).toBe('newerVersion');
  });
});
