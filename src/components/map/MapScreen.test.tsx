import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { STOPS } from '@/testing/tourFixtures';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';

const BATUMI = { lat: 41.65, lng: 41.64 };
const CLUSTER_LABEL = /pins\. Zoom in$/;

async function openMapAtZoom(zoom) {
  const result = await renderApp('/map?destinationId=tbilisi');
  await advanceTime(() => result.services.map.panTo({ center: STOPS[0], zoom }));
  return result;
}

it('opens the destination nearest to the first fix', async () => {
  const { services } = await renderApp('/map');

  await advanceTime(() => services.location.moveTo(BATUMI));

  expect(screen.getByRole('button', { name: /^Batumi\./ })).toBeOnTheScreen();
});

it('opens the last destination when the position is unknown', async () => {
  await renderApp('/map', {
    services: createFakeServices({ locationAccess: 'denied' }),
    prepare: (app) => app.stores.settings.setState({ lastDestinationId: 'batumi' }),
  });

  expect(screen.getByRole('button', { name: /^Batumi\./ })).toBeOnTheScreen();
});

it('zooms in on a cluster that is tapped', async () => {
  const { services } = await openMapAtZoom(11);

  await pressButton(CLUSTER_LABEL);

  expect(services.map.camera.zoom).toBeGreaterThan(12);
});

it('draws sights and places singly from zoom 14', async () => {
  await openMapAtZoom(14);

  expect(screen.queryByRole('button', { name: CLUSTER_LABEL })).toBeNull();
  expect(screen.getByRole('button', { name: 'Wine Cellar' })).toBeOnTheScreen();
});

it('opens the sight of a pin', async () => {
  const { router } = await openMapAtZoom(16);

  await pressButton(STOPS[0].name.en);

  expect(router.getPathname()).toBe(`/sights/${STOPS[0].id}`);
});

it('offers the maps app for a target that is too far to walk to', async () => {
  const services = createFakeServices();
  services.location.moveTo(BATUMI);
  await renderApp(`/map?sightId=${STOPS[0].id}`, { services });

  await pressButton('Open in maps app');

  expect(services.device.mapsAppRequests).toMatchObject([
    { target: { lat: STOPS[0].lat, lng: STOPS[0].lng } },
  ]);
});

it('stops sampling the position when the map is closed', async () => {
  const { services } = await renderApp('/map');
  expect(services.location.isSampling()).toBe(true);

  await pressButton('Back');

  expect(services.location.isSampling()).toBe(false);
});
