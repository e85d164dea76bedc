import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/testing/renderApp';
import { TOUR } from '@/testing/tourFixtures';

import { createImage } from '../../../dev/fakes/catalogue/fixedMedia';
import { SIGHTS } from '../../../dev/fakes/catalogue/fixedSights';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';

it('states the version and how the content is made', async () => {
  await renderApp('/settings');

  await pressButton(/About Ambavi/);

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText(/made by an AI model, and the voice is synthetic/)).toBeOnTheScreen();
});

it('links the map credit to its licence', async () => {
  const { services } = await renderApp('/about');

  await pressButton(/OpenStreetMap contributors, ODbL/);

  expect(services.device.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});

it('credits a photo once when a sight and a tour share it', async () => {
  const credit = {
    author: 'Photographer',
    licence: 'CC BY 4.0',
    sourceUrl: 'https://example.com/1',
  };
  const images = [{ ...createImage('photo'), credit }];
  const services = createFakeServices();
  services.server.publish({
    sights: Object.values({ ...SIGHTS, metekhi: { ...SIGHTS.metekhi, images } }),
    tours: [{ ...TOUR, images }],
  });
  await renderApp('/about', { services });

  await pressButton(/Photo credits/);
  await pressButton(/Metekhi Church/);

  expect(screen.getAllByText('Photographer · CC BY 4.0')).toHaveLength(1);
  expect(services.device.openedUrls).toEqual([credit.sourceUrl]);
});

it('lists the libraries with their licences', async () => {
  await renderApp('/about');

  await pressButton(/Open-source libraries/);

  expect(screen.getByText('@gorhom/bottom-sheet')).toBeOnTheScreen();
  expect(screen.getAllByText('MIT').length).toBeGreaterThan(0);
});
