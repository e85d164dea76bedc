import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { buyTour, createLocationFix, STOPS } from '@/testing/tourFixtures';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';

const FREE_SIGHT_URL = '/sights/sameba';

function renderInGeorgian(url) {
  return renderApp(url, { services: createFakeServices({ languageCode: 'ka' }) });
}

it('acceptance check 11: a sight without Georgian audio offers no English audio', async () => {
  const { app, services } = await renderInGeorgian('/sights/dry-bridge');

  await advanceTime(() => app.controllers.playback.play('dry-bridge'));

  expect(screen.getByText('ამ ენაზე აუდიო არ არის')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'მოსმენა' })).toBeNull();
  expect(services.audio.requests).toEqual([]);
});

it('marks an English fallback text with "EN"', async () => {
  await renderInGeorgian('/sights/turtle-lake');

  expect(screen.getByText('The story of Turtle Lake. EN')).toBeOnTheScreen();
});

it('shows "Text only" for a sight with no audio', async () => {
  await renderApp('/sights/turtle-lake');

  expect(screen.getByText('Text only')).toBeOnTheScreen();
});

it('shows the text of a preview stop without a player', async () => {
  await renderApp(`/sights/${STOPS[1].id}`);

  expect(screen.getByText(STOPS[1].description.en)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

it('hides the text of a locked stop', async () => {
  await renderApp(`/sights/${STOPS[2].id}`);

  expect(screen.queryByText(STOPS[2].description.en)).toBeNull();
  expect(screen.getByText('This story is part of a tour')).toBeOnTheScreen();
});

it('streams an owned stop with an access token', async () => {
  const { services } = await renderApp(`/sights/${STOPS[2].id}`, { prepare: buyTour });

  await pressButton('Play');

  expect(services.audio.requests[0].uri).toContain(`${STOPS[2].audio.en.url}?token=`);
});

it('seeks by 15 seconds in each direction', async () => {
  const { services } = await renderApp(FREE_SIGHT_URL);
  await pressButton('Play');

  await pressButton('Forward 15 seconds');
  expect(services.audio.positionS).toBe(Math.min(15, STOPS[0].audio.en.durationSec));
  await pressButton('Back 15 seconds');

  expect(services.audio.positionS).toBe(0);
});

it('cycles through the three speeds', async () => {
  const { services } = await renderApp(FREE_SIGHT_URL);
  const rates = [];

  for (let index = 0; index < 3; index += 1) {
    await pressButton(/^Speed/);
    rates.push(services.audio.rate);
  }

  expect(rates).toEqual([1.25, 1.5, 1]);
});

it('keeps the audio in the mini player on other screens', async () => {
  await renderApp(FREE_SIGHT_URL);
  await pressButton('Play');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Holy Trinity Cathedral' })).toHaveTextContent(
    /Playing/,
  );
});

describe('directions', () => {
  async function openDirections(routerMode) {
    const services = createFakeServices();
    services.location.moveTo(createLocationFix(STOPS[0], { distanceM: 900 }));
    services.server.route = { distanceM: 900, durationS: 2400, polyline: '' };
    services.faults.routerMode = routerMode;
    await renderApp(`/sights/${STOPS[0].id}`, { services });
    await pressButton('Directions');
    await advanceTime();
  }

  it('shows the duration that the router gives', async () => {
    await openDirections('normal');

    expect(screen.getByText('900 m · 40 min')).toBeOnTheScreen();
  });

  it.each(['error', 'timeout'])(
    'falls back to "Approximate" on a router %s',
    async (routerMode) => {
      await openDirections(routerMode);

      expect(screen.getByText('900 m · 12 min')).toBeOnTheScreen();
      expect(screen.getByText('Approximate')).toBeOnTheScreen();
    },
  );
});
