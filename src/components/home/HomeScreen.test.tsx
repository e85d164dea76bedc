import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';

it('acceptance check 1: a fresh install with no connection asks to connect once', async () => {
  await renderApp('/', { services: createFakeServices({ connectionType: 'none' }) });

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText('Connect once to load the catalogue')).toBeOnTheScreen();
});

it('loads the catalogue when the connection returns', async () => {
  const services = createFakeServices({ connectionType: 'none' });
  await renderApp('/', { services });

  await advanceTime(() => services.network.setConnectionType('wifi'));

  expect(screen.getByText('Tbilisi')).toBeOnTheScreen();
});

it('shows a skeleton while the first catalogue is loading', async () => {
  const services = createFakeServices();
  services.faults.serverMode = 'slow';

  await renderApp('/', { services });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('keeps the cached destinations under an offline banner when the server fails', async () => {
  const { app, services } = await renderApp();
  services.faults.serverMode = 'error';

  await advanceTime(() => app.controllers.catalogue.sync());

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByText('Tbilisi')).toBeOnTheScreen();
});

it.each([
  ['ru', 'Грузия'],
  ['ka', 'საქართველო'],
  ['de', 'Georgia'],
])('starts in the right language on a "%s" device', async (languageCode, expectedTitle) => {
  await renderApp('/', { services: createFakeServices({ languageCode }) });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('switches the language from the chip', async () => {
  await renderApp();
  await pressButton('Language: EN');

  await advanceTime(() => fireEvent.press(screen.getByRole('checkbox', { name: 'Русский' })));

  expect(screen.getByText('Тбилиси')).toBeOnTheScreen();
});

it('leads from a destination to its tours and their prices', async () => {
  await renderApp();

  await pressButton(/Tbilisi/);

  expect(screen.getByRole('button', { name: 'Old Tbilisi' })).toHaveTextContent(/\$4\.99/);
});

it('shows a failed write until a retry succeeds', async () => {
  const { app, services } = await renderApp();
  services.storage.isFailingWrites = true;
  await advanceTime(() => app.stores.settings.setState({ radiusM: 80 }));
  expect(screen.getByText(/changes are not saved/)).toBeOnTheScreen();

  services.storage.isFailingWrites = false;
  await pressButton('Try again');

  expect(screen.queryByText(/changes are not saved/)).toBeNull();
});

it.each(['/tours/unknown', '/sights/unknown', '/destinations/unknown', '/unknown'])(
  'shows the not-found screen at %s',
  async (url) => {
    await renderApp(url);

    expect(screen.getByText('This page is not in the guide')).toBeOnTheScreen();
  },
);
