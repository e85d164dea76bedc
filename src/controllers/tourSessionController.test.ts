import { describe, expect, it } from 'vitest';

import { advanceTime, launchApp, restartApp } from '@/testing/launchApp';
import {
  buyAndDownloadTour,
  createLocationFix,
  getStartedTitles,
  STOPS,
  TOUR,
} from '@/testing/tourFixtures';

const NAMES = STOPS.map((stop) => stop.name.en);

async function startTour() {
  const app = await launchApp();
  await buyAndDownloadTour(app);
  await advanceTime();
  app.controllers.tourSession.start(TOUR);
  await advanceTime();
  return app;
}

async function deliverFix(app, stop, options = {}) {
  app.services.location.emitFixes([createLocationFix(stop, options)]);
  await advanceTime();
}

async function finishTrack(app) {
  app.services.audio.finishTrack();
  await advanceTime();
}

async function walkStops(app, stops) {
  for (const stop of stops) {
    await deliverFix(app, stop);
    await finishTrack(app);
  }
}

describe('triggering', () => {
  it('plays once in all when the fixes waver around the radius and the app restarts', async () => {
    const app = await startTour();
    for (const distanceM of [49, 52, 48, 55, 10]) await deliverFix(app, STOPS[1], { distanceM });

    const restartedApp = await restartApp(app);
    await deliverFix(restartedApp, STOPS[1], { distanceM: 10 });

    expect(getStartedTitles(app.services)).toEqual([NAMES[1]]);
    expect(getStartedTitles(restartedApp.services)).toEqual([]);
  });

  it('ignores a fix that is 10 minutes old on delivery', async () => {
    const app = await startTour();

    await deliverFix(app, STOPS[1], { distanceM: 10, ageMs: 600_000 });

    expect(getStartedTitles(app.services)).toEqual([]);
  });

  it('evaluates every fix of a background batch', async () => {
    const app = await startTour();
    app.services.lifecycle.setForeground(false);

    app.services.location.emitFixes([
      createLocationFix(STOPS[0], { distanceM: 120, ageMs: 20_000 }),
      createLocationFix(STOPS[0], { distanceM: 30, ageMs: 10_000 }),
      createLocationFix(STOPS[0], { distanceM: 110 }),
    ]);

    expect(getStartedTitles(app.services)).toEqual([NAMES[0]]);
  });

  it.each([
    ['backwards', [3, 2, 1, 0]],
    ['from the middle', [2, 3, 0, 1]],
  ])('plays each stop once, in the order reached, when walked %s', async (_name, indexes) => {
    const app = await startTour();

    await walkStops(
      app,
      indexes.map((index) => STOPS[index]),
    );

    expect(getStartedTitles(app.services)).toEqual(indexes.map((index) => NAMES[index]));
  });

  it('does not replay a stop that was played by hand', async () => {
    const app = await startTour();
    app.controllers.playback.play(STOPS[2].id);
    await advanceTime();
    await finishTrack(app);

    await deliverFix(app, STOPS[2]);

    expect(getStartedTitles(app.services)).toEqual([NAMES[2]]);
  });

  it('triggers nothing while Auto-play is off', async () => {
    const app = await startTour();
    app.stores.settings.setState({ autoPlay: false });

    await deliverFix(app, STOPS[0]);

    expect(getStartedTitles(app.services)).toEqual([]);
  });

  it('uses the radius from the settings', async () => {
    const app = await startTour();
    app.stores.settings.setState({ radiusM: 100 });

    await deliverFix(app, STOPS[0], { distanceM: 95 });

    expect(getStartedTitles(app.services)).toEqual([NAMES[0]]);
  });

  it('passes over the next stop on Skip while nothing plays', async () => {
    const app = await startTour();

    app.controllers.tourSession.skip();
    await deliverFix(app, STOPS[0]);

    expect(getStartedTitles(app.services)).toEqual([]);
  });

  it('does not start a tour that is not owned', async () => {
    const app = await launchApp();

    app.controllers.tourSession.start(TOUR);

    expect(app.stores.tourSession.getState().session).toBeNull();
  });
});

describe('queue', () => {
  it('queues a stop while the audio is paused', async () => {
    const app = await startTour();
    await deliverFix(app, STOPS[0]);
    app.services.audio.pause();

    await deliverFix(app, STOPS[1]);

    expect(app.services.audio.status).toBe('paused');
    expect(app.stores.player.getState().queuedSightIds).toEqual([STOPS[1].id]);
  });

  it('continues after a stop that fails to start, and does not log it', async () => {
    const app = await startTour();
    for (const stop of STOPS.slice(0, 3)) await deliverFix(app, stop);
    app.services.audio.failNextPlay();

    await finishTrack(app);

    const loggedIds = Object.values(app.stores.playbackLog.getState().byTrackKey).map(
      (entry) => entry.sightId,
    );
    expect(loggedIds).toEqual([STOPS[0].id, STOPS[2].id]);
    expect(app.stores.player.getState()).toMatchObject({
      track: { sightId: STOPS[2].id },
      status: 'playing',
    });
  });

  it('plays from the file at once, with no request, while every request hangs', async () => {
    const app = await startTour();
    app.services.faults.serverMode = 'hang';
    app.services.faults.requests.length = 0;

    app.services.location.emitFixes([createLocationFix(STOPS[0])]);

    expect(app.services.audio.status).toBe('playing');
    expect(app.services.faults.requests).toEqual([]);
  });

  it('restores the interrupted story paused, with its queue, after a restart', async () => {
    const app = await startTour();
    await deliverFix(app, STOPS[0]);
    await deliverFix(app, STOPS[1]);
    app.services.audio.seekTo(12);

    const restartedApp = await restartApp(app, { connectionType: 'none' });

    expect(restartedApp.stores.player.getState()).toMatchObject({
      track: { sightId: STOPS[0].id },
      status: 'paused',
      positionS: 12,
      queuedSightIds: [STOPS[1].id],
    });
  });
});

describe('location sampling', () => {
  it('stops at End tour', async () => {
    const app = await startTour();

    app.controllers.tourSession.end();
    await advanceTime();

    expect(app.services.location.isSampling()).toBe(false);
  });

  it('stops once every stop has triggered', async () => {
    const app = await startTour();

    await walkStops(app, STOPS);

    expect(app.services.location.isSampling()).toBe(false);
  });

  it.each(['servicesDisabled', 'denied'])(
    'returns when access of "%s" is fixed',
    async (access) => {
      const app = await startTour();
      app.services.location.access = access;
      await advanceTime(5000);

      app.services.location.access = 'granted';
      await advanceTime(5000);
      await deliverFix(app, STOPS[0]);

      expect(getStartedTitles(app.services)).toEqual([NAMES[0]]);
    },
  );
});

it('restarts a location service that the system stopped in the background', async () => {
  const app = await startTour();
  app.services.lifecycle.setForeground(false);
  await app.services.location.stopTracking();

  app.services.lifecycle.setForeground(true);
  await advanceTime();

  expect(app.services.location.trackingNotification).not.toBeNull();
});
