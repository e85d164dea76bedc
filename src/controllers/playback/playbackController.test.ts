import { expect, it, vi } from 'vitest';

import { advanceTime, launchApp, restartApp } from '@/testing/launchApp';
import { buyAndDownloadTour, buyTour, STOPS } from '@/testing/tourFixtures';

const FREE_SIGHT_ID = 'sameba';

async function playSight(app, sightId) {
  app.controllers.playback.play(sightId);
  await advanceTime();
}

it('refuses the audio of a tour that is not owned', async () => {
  const app = await launchApp();

  await playSight(app, STOPS[0].id);

  expect(app.services.audio.requests).toEqual([]);
});

it('streams a free sight without a token', async () => {
  const app = await launchApp();

  await playSight(app, FREE_SIGHT_ID);

  expect(app.services.audio.requests[0].uri).toMatch(/\/media\/\w+\.\w+$/);
});

it('resumes where the listener stopped, after a restart too', async () => {
  const app = await launchApp();
  await playSight(app, FREE_SIGHT_ID);
  app.services.audio.seekTo(7);
  await advanceTime();
  app.controllers.playback.stop();

  const restartedApp = await restartApp(app);
  await playSight(restartedApp, FREE_SIGHT_ID);

  expect(restartedApp.services.audio.requests[0].startPositionS).toBe(7);
});

it('starts a finished track from its beginning', async () => {
  const app = await launchApp();
  await playSight(app, FREE_SIGHT_ID);
  app.services.audio.seekTo(7);
  await advanceTime();
  app.services.audio.finishTrack();

  await playSight(app, FREE_SIGHT_ID);

  expect(app.services.audio.requests[1].startPositionS).toBe(0);
});

it('renews the token and continues when a stream breaks part-way', async () => {
  const app = await launchApp();
  await buyTour(app);
  await playSight(app, STOPS[0].id);
  app.services.audio.seekTo(7);
  await advanceTime();

  app.services.audio.failTrack();
  await advanceTime();

  const [firstRequest, secondRequest] = app.services.audio.requests;
  expect(secondRequest.startPositionS).toBe(7);
  expect(secondRequest.uri).not.toBe(firstRequest.uri);
});

it('stays silent when it is paused while the token is on its way', async () => {
  const app = await launchApp();
  await buyTour(app);
  app.services.faults.serverMode = 'slow';
  await playSight(app, STOPS[0].id);

  app.controllers.playback.togglePause();
  await advanceTime(10_000);

  expect(app.services.audio.requests).toEqual([]);
});

it('does not substitute the downloaded language for the chosen one', async () => {
  const app = await launchApp();
  await buyAndDownloadTour(app);
  await advanceTime();
  app.services.network.setConnectionType('none');
  app.stores.settings.setState({ lang: 'ru' });

  await playSight(app, STOPS[0].id);

  expect(app.services.audio.requests).toEqual([]);
  expect(app.stores.player.getState().failure.cause).toBe('notDownloaded');
});

it('gives up on a hanging stream when the next stop arrives, although no timer has fired', async () => {
  const app = await launchApp();
  await buyTour(app);
  app.services.faults.serverMode = 'hang';
  await playSight(app, STOPS[0].id);

  vi.setSystemTime(Date.now() + 60_000);
  app.controllers.playback.enqueue(STOPS[1].id);

  expect(app.stores.player.getState().track.sightId).toBe(STOPS[1].id);
});
