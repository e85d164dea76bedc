import { describe, expect, it, vi } from 'vitest';

import {
  advanceTime,
  AUDIO_BYTES,
  AUDIO_URL,
  downloadPack,
  GUIDE_PACK,
  installFakeTimers,
  interceptMedia,
  launchApp,
  launchWithInstalledTour,
  launchWithOwnedTour,
  listMediaRequests,
  readOfflineAudio,
  restartApp,
  stallAudio,
  TOUR_PACK,
} from './testing/fakeApp';

installFakeTimers();

async function launchWithStalledDownload(byteCount = 8000) {
  const app = await launchWithOwnedTour();
  stallAudio(app, byteCount);
  await downloadPack(app);
  return app;
}

function listAudioRanges(app) {
  return listMediaRequests(app, AUDIO_URL).map(({ range }) => range);
}

describe('starting', () => {
  it('installs an owned tour', async () => {
    const app = await launchWithInstalledTour();

    expect(app.getStatus(TOUR_PACK)).toMatchObject({ state: 'done', isInstalled: true });
    expect(readOfflineAudio(app, 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('installs a city guide without a purchase', async () => {
    const app = await launchApp();

    await downloadPack(app, GUIDE_PACK);

    expect(readOfflineAudio(app, 'sameba')).toHaveLength(20_000);
  });

  it('requests nothing for a tour that is not owned', async () => {
    const app = await launchApp();

    await downloadPack(app);

    expect(app.getStatus(TOUR_PACK)).toMatchObject({ state: 'failed', error: 'notOwned' });
    expect(listMediaRequests(app)).toEqual([]);
  });

  it('fails at once when the server has no such pack', async () => {
    const app = await launchApp();
    const ref = { ...GUIDE_PACK, ownerId: 'gori' };

    await downloadPack(app, ref);

    expect(app.getStatus(ref)).toMatchObject({ state: 'failed', error: 'unavailable' });
  });

  it('ignores a start for a pack that is up to date', async () => {
    const app = await launchWithInstalledTour();

    app.downloads.start(TOUR_PACK);

    expect(app.getStatus(TOUR_PACK).state).toBe('done');
  });

  it('keeps a second pack queued until the first one stops', async () => {
    const app = await launchWithStalledDownload();
    await downloadPack(app, GUIDE_PACK);
    expect(app.getStatus(GUIDE_PACK)).toMatchObject({ state: 'queued', waitReason: null });

    app.downloads.pause(TOUR_PACK);
    await advanceTime();

    expect(app.getStatus(GUIDE_PACK).state).toBe('done');
  });

  it('writes storage at the start, with the manifest and at the end only', async () => {
    const app = await launchWithOwnedTour();
    const setItem = vi.spyOn(app.services.storage, 'setItem');

    await downloadPack(app);

    expect(setItem).toHaveBeenCalledTimes(3);
  });
});

describe('Wi-Fi only', () => {
  it('waits on cellular and starts when Wi-Fi connects', async () => {
    const app = await launchWithOwnedTour({ connectionType: 'cellular' });
    await downloadPack(app);
    expect(app.getStatus(TOUR_PACK)).toMatchObject({ state: 'queued', waitReason: 'cellular' });
    expect(listMediaRequests(app)).toEqual([]);

    app.services.network.setConnectionType('wifi');
    await advanceTime();

    expect(app.getStatus(TOUR_PACK).state).toBe('done');
  });

  it('starts on cellular when the setting is switched off', async () => {
    const app = await launchWithOwnedTour({ connectionType: 'cellular' });
    await downloadPack(app);

    app.stores.settings.setState({ wifiOnly: false });
    await advanceTime();

    expect(app.getStatus(TOUR_PACK).state).toBe('done');
  });

  it('stops when Wi-Fi drops to cellular at 40 % of a file, and resumes from there', async () => {
    const app = await launchWithStalledDownload(8000);

    app.services.network.setConnectionType('cellular');
    await advanceTime(600_000);
    const { bytesTotal } = app.getStatus(TOUR_PACK);
    expect(app.getStatus(TOUR_PACK)).toMatchObject({
      state: 'queued',
      waitReason: 'cellular',
      bytesDone: bytesTotal - 12_000,
    });
    app.services.network.setConnectionType('wifi');
    await advanceTime();

    expect(listAudioRanges(app)).toEqual(['bytes=0-19999', 'bytes=8000-19999']);
    expect(readOfflineAudio(app, 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('waits on an unknown network, and downloads only the pack that is allowed', async () => {
    const app = await launchWithOwnedTour({ connectionType: 'unknown' });
    await downloadPack(app, GUIDE_PACK);
    await downloadPack(app, TOUR_PACK);

    app.downloads.allowAnyNetwork(TOUR_PACK);
    await advanceTime();

    expect(app.getStatus(TOUR_PACK).state).toBe('done');
    expect(app.getStatus(GUIDE_PACK)).toMatchObject({
      state: 'queued',
      waitReason: 'unknownNetwork',
    });
  });
});

describe('interruptions', () => {
  it('is paused, not failed, when the pause rejects a request', async () => {
    const app = await launchWithOwnedTour();
    interceptMedia(app, AUDIO_URL, () => new Promise(() => {}));
    await downloadPack(app);

    app.downloads.pause(TOUR_PACK);
    await advanceTime(600_000);

    expect(app.getStatus(TOUR_PACK)).toMatchObject({ state: 'paused', error: null });
  });

  it('finishes when resumed in the same tick as the pause', async () => {
    const app = await launchWithStalledDownload();

    app.downloads.pause(TOUR_PACK);
    app.downloads.resume(TOUR_PACK);
    await advanceTime();

    expect(readOfflineAudio(app, 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('stays paused after a restart', async () => {
    const app = await launchWithStalledDownload();
    app.downloads.pause(TOUR_PACK);
    await advanceTime();

    const restartedApp = await restartApp(app);

    expect(restartedApp.getStatus(TOUR_PACK)).toEqual(app.getStatus(TOUR_PACK));
  });

  it('requests only the missing bytes after a kill', async () => {
    const app = await launchWithStalledDownload();
    await app.services.files.write(
      AUDIO_URL.replace('/media', 'partial'),
      AUDIO_BYTES.slice(0, 10_000),
    );

    const restartedApp = await restartApp(app);

    expect(listMediaRequests(restartedApp)).toMatchObject([
      { path: AUDIO_URL, range: 'bytes=10000-19999' },
    ]);
    expect(readOfflineAudio(restartedApp, 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('shows the progress on disk after a kill and an offline restart', async () => {
    const app = await launchWithStalledDownload();

    const status = (await restartApp(app, 'none')).getStatus(TOUR_PACK);

    expect(status).toMatchObject({
      state: 'queued',
      waitReason: 'offline',
      bytesDone: status.bytesTotal - 20_000,
    });
  });

  it('uses no retry while suspended, and resumes on return', async () => {
    const app = await launchWithStalledDownload(8000);

    app.services.lifecycle.setForeground(false);
    await advanceTime(600_000);
    expect(listAudioRanges(app)).toHaveLength(1);
    app.services.lifecycle.setForeground(true);
    await advanceTime();

    expect(listAudioRanges(app)).toEqual(['bytes=0-19999', 'bytes=8000-19999']);
    expect(app.getStatus(TOUR_PACK).state).toBe('done');
  });

  it('renews an expired access token without a retry delay', async () => {
    const app = await launchWithOwnedTour();
    interceptMedia(app, AUDIO_URL, () => app.services.server.expireAccessTokens(), 1);

    await downloadPack(app);

    expect(app.getStatus(TOUR_PACK).state).toBe('done');
    expect(listMediaRequests(app, '/entitlements/verify')).toHaveLength(2);
  });
});
