import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createApp } from '@/createApp';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { selectChip } from '@/testing/selectChip';
import { buyAndDownloadTour, buyTour, TOUR } from '@/testing/tourFixtures';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';

it('acceptance check 3: Restore purchases returns the tour after a reinstall', async () => {
  jest.useFakeTimers();
  const firstInstall = createFakeServices();
  const firstApp = await createApp(firstInstall);
  await jest.advanceTimersByTimeAsync(100);
  await buyTour(firstApp);
  const services = createFakeServices({ reinstallFrom: firstInstall });
  const { app } = await renderApp('/settings', { services });
  expect(app.stores.entitlements.getState().byProductId).toEqual({});

  await pressButton(/Restore purchases/);

  expect(screen.getByText('1 purchase restored')).toBeOnTheScreen();
  expect(app.stores.entitlements.getState().byProductId[TOUR.productId]).toMatchObject({
    source: 'restore',
  });
  await advanceTime(() => router.push(`/tours/${TOUR.id}`));
  expect(screen.getByText(/Owned/)).toBeOnTheScreen();
});

it('reports a restore that cannot reach the store', async () => {
  await renderApp('/settings', { services: createFakeServices({ connectionType: 'none' }) });

  await pressButton(/Restore purchases/);

  expect(screen.getByText(/The store is out of reach/)).toBeOnTheScreen();
});

it('switches the language', async () => {
  await renderApp('/settings');

  await selectChip('Русский');

  expect(screen.getByText('Восстановить покупки')).toBeOnTheScreen();
});

it('offers a radius of 30 to 150 m, 50 m by default', async () => {
  await renderApp('/settings');

  expect(screen.getByLabelText('Trigger radius').props).toMatchObject({
    minimumValue: 30,
    maximumValue: 150,
    value: 50,
  });
});

it('keeps the radius, Auto-play and Wi-Fi only after a restart', async () => {
  const { services } = await renderApp('/settings');

  await advanceTime(() => fireEvent(screen.getByLabelText('Trigger radius'), 'valueChange', 120));
  await advanceTime(() => fireEvent.press(screen.getByRole('switch', { name: 'Auto-play' })));
  await advanceTime(() => fireEvent.press(screen.getByRole('switch', { name: 'Wi-Fi only' })));

  const restartedApp = await createApp(createFakeServices({ restartFrom: services }));
  expect(restartedApp.stores.settings.getState()).toMatchObject({
    radiusM: 120,
    autoPlay: false,
    wifiOnly: false,
  });
});

it('shows the storage that downloads use', async () => {
  const { app } = await renderApp('/settings');
  expect(screen.getByText('0 MB')).toBeOnTheScreen();

  await advanceTime(() => buyAndDownloadTour(app), 2000);

  expect(screen.getByText('0.1 MB')).toBeOnTheScreen();
});

it('links denied location to the system settings', async () => {
  const services = createFakeServices({ locationAccess: 'denied' });
  await renderApp('/settings', { services });

  await pressButton(/Location access is denied/);

  expect(services.device.systemSettingsOpenCount).toBe(1);
});

it('asks for location that was never requested, and shows the new status', async () => {
  await renderApp('/settings', {
    services: createFakeServices({ locationAccess: 'undetermined' }),
  });

  await pressButton(/Allow location/);
  await pressButton('Continue');

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});
