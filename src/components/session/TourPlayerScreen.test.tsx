import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import {
  buyAndDownloadTour,
  createLocationFix,
  getStartedTitles,
  PACK_REF,
  STOPS,
  TOUR,
} from '@/testing/tourFixtures';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';

async function startTour(locationAccess = 'granted') {
  const services = createFakeServices({ locationAccess });
  const result = await renderApp(`/tours/${TOUR.id}`, { services, prepare: buyAndDownloadTour });
  await pressButton('Start tour');
  return result;
}

function moveTo(services, stop, distanceM = 0) {
  return advanceTime(() => services.location.moveTo(createLocationFix(stop, { distanceM })));
}

it('acceptance check 5: in airplane mode the tiles, photos and audio come from the pack', async () => {
  const { services } = await startTour();
  await advanceTime(() => services.network.setConnectionType('none'));
  const { directoryPath } = services.map.mountedTileSources.at(-1);

  await pressButton(`1. ${STOPS[0].name.en}`);
  await pressButton('Play');

  const getLocalUri = (url) => services.files.getUri(url.slice(1));
  expect(await services.files.list(directoryPath)).not.toEqual([]);
  expect(
    screen.UNSAFE_getAllByProps({ recyclingKey: STOPS[0].images[0].url }).at(0).props.source,
  ).toEqual({
    uri: getLocalUri(STOPS[0].images[0].url),
  });
  expect(services.audio.requests[0].uri).toBe(getLocalUri(STOPS[0].audio.en.url));
  expect(services.audio.status).toBe('playing');
});

it('acceptance check 6: stop 2 starts once at 40 m, and not on a second pass', async () => {
  const { services } = await startTour();

  await moveTo(services, STOPS[1], 40);
  expect(screen.getByText('Playing · stop 2 of 4')).toBeOnTheScreen();
  await advanceTime(services.audio.finishTrack);
  await moveTo(services, STOPS[1], 90);
  await moveTo(services, STOPS[1], 40);

  expect(getStartedTitles(services)).toEqual([STOPS[1].name.en]);
});

it('acceptance check 7: a second sight starts after the first one ends', async () => {
  const { services } = await startTour();
  await moveTo(services, STOPS[0]);

  await moveTo(services, STOPS[1]);
  expect(screen.getByText('Playing · stop 1 of 4 · 1 waiting')).toBeOnTheScreen();
  await advanceTime(services.audio.finishTrack);

  expect(getStartedTitles(services)).toEqual([STOPS[0].name.en, STOPS[1].name.en]);
});

it('acceptance check 8: with location denied, a banner shows and manual play works', async () => {
  const { services } = await startTour('denied');

  await pressButton('Play');

  expect(screen.getByText(/Location access is denied/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Auto-play' })).not.toBeChecked();
  expect(getStartedTitles(services)).toEqual([STOPS[0].name.en]);
});

it('asks for precise location when the grant is approximate, and plays by hand', async () => {
  const { services } = await startTour('approximate');

  await pressButton('Play');

  expect(screen.getByText(/Turn on precise location/)).toBeOnTheScreen();
  expect(services.audio.status).toBe('playing');
});

it.each([
  ['servicesDisabled', /Location services are off/],
  ['denied', /Location access is denied/],
])('names the cause when access becomes "%s" during a tour', async (access, expectedMessage) => {
  const { services } = await startTour();

  await advanceTime(() => (services.location.access = access), 5000);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('explains the permission before the system asks', async () => {
  const { services } = await startTour('undetermined');
  expect(services.location.access).toBe('undetermined');

  await pressButton('Continue');

  expect(services.location.access).toBe('granted');
});

it('shows the distance and direction of the next stop, and the GPS accuracy', async () => {
  const { services } = await startTour();

  await moveTo(services, STOPS[0], 240);

  expect(screen.getByText(`Next: ${STOPS[0].name.en}`)).toBeOnTheScreen();
  expect(screen.getByText('240 m · south')).toBeOnTheScreen();
  expect(screen.getByText('GPS ±8 m')).toBeOnTheScreen();
});

it('reports a lost GPS signal', async () => {
  const { services } = await startTour();
  await moveTo(services, STOPS[0], 240);

  await advanceTime(undefined, 31_000);

  expect(screen.getByText('Finding GPS…')).toBeOnTheScreen();
});

it('shows an error when a stop fails to start', async () => {
  const { services } = await startTour();
  services.audio.failNextPlay();

  await moveTo(services, STOPS[1]);

  expect(screen.getByText(`“${STOPS[1].name.en}” could not be played`)).toBeOnTheScreen();
});

it('shows the card of a reached stop that has no audio in the language', async () => {
  const services = createFakeServices();
  const sights = services.server
    .getRecords()
    .sights.map((sight) =>
      sight.id === STOPS[1].id ? { ...sight, audio: { ru: sight.audio.ru } } : sight,
    );
  services.server.publish({ sights });
  await renderApp(`/tours/${TOUR.id}`, { services, prepare: buyAndDownloadTour });
  await pressButton('Start tour');

  await moveTo(services, STOPS[1]);

  const [card] = screen
    .getAllByRole('button', { name: STOPS[1].name.en })
    .filter((button) => button.props.testID !== 'map-marker');
  expect(card).toHaveTextContent(/Reached · Audio not available in this language/);
  expect(services.audio.requests).toEqual([]);
});

it('remounts the map when its pack is deleted', async () => {
  const { app, services } = await startTour();
  services.map.mountedTileSources.length = 0;

  await advanceTime(() => app.controllers.downloads.remove(PACK_REF));

  expect(services.map.mountedTileSources.at(-1).kind).toBe('online');
});

it('ends in a summary after the last story', async () => {
  const { services } = await startTour();

  for (const stop of STOPS) {
    await moveTo(services, stop);
    await advanceTime(services.audio.finishTrack);
  }

  expect(screen.getByText('Tour complete')).toBeOnTheScreen();
});

it('ends the tour after a confirmation', async () => {
  const { app } = await startTour();

  await pressButton('End tour');
  expect(app.stores.tourSession.getState().session).not.toBeNull();
  await pressButton('End tour');

  expect(app.stores.tourSession.getState().session).toBeNull();
});

describe('navigation', () => {
  function getRootRouteNames(router) {
    return router.getRouterState().routes[0].state.routes.map((route) => route.name);
  }

  it('returns to the open player from the mini player', async () => {
    const { services, router } = await startTour();
    await moveTo(services, STOPS[0]);
    await pressButton(/^Next:/);

    await pressButton(STOPS[0].name.en);

    expect(getRootRouteNames(router)).toEqual(['(tabs)', 'tours/[id]', 'player']);
  });

  it('leads from the summary to the places, inside the existing tabs', async () => {
    const { app, router } = await startTour();
    await advanceTime(() => STOPS.forEach(app.controllers.tourSession.skip));

    await pressButton('Eat and drink nearby');

    expect(router.getPathnameWithParams()).toBe('/places?destinationId=tbilisi');
    expect(getRootRouteNames(router)).toEqual(['(tabs)']);
  });
});

it('keeps the queued stops when a paused story is dismissed from the mini player', async () => {
  const { services } = await startTour();
  await moveTo(services, STOPS[0]);
  await pressButton('Pause');
  await moveTo(services, STOPS[1]);
  await pressButton('Hide the tour');

  await pressButton('Skip');

  expect(getStartedTitles(services)).toEqual([STOPS[0].name.en, STOPS[1].name.en]);
});
