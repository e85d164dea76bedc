import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

import { TOURS } from '../../../dev/fakes/catalogue/fixedRecords';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';

const PACK_NAME = 'Old Tbilisi, English';

function renderWithOwnedTour(connectionType = 'wifi') {
  return renderApp('/downloads', {
    services: createFakeServices({ connectionType }),
    prepare: (app) => app.controllers.purchases.buy(TOURS.oldTbilisi.productId),
  });
}

async function renderWithRequestedTour(connectionType?) {
  const rendered = await renderWithOwnedTour(connectionType);
  await pressButton(`Download: ${PACK_NAME}`);
  return rendered;
}

async function renderWithStalledAudio() {
  const rendered = await renderWithOwnedTour();
  rendered.services.faults.interceptRequest = ({ path }) =>
    path.endsWith('.mp3') ? new Promise(() => {}) : undefined;
  await pressButton(`Download: ${PACK_NAME}`);
  return rendered;
}

it('leads from the empty state to Explore', async () => {
  const { router } = await renderApp('/downloads');
  expect(screen.getByText('Nothing downloaded yet')).toBeOnTheScreen();

  await pressButton('Explore Georgia');

  expect(router.getPathname()).toBe('/');
});

it('opens the tour of a row', async () => {
  const { router } = await renderWithOwnedTour();

  await advanceTime(() => fireEvent.press(screen.getByText('Old Tbilisi')));

  expect(router.getPathname()).toBe('/tours/old-tbilisi');
});

it('acceptance check 4: a download waits for Wi-Fi on cellular, and starts when it connects', async () => {
  const { services } = await renderWithRequestedTour('cellular');
  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  expect(screen.getByText('On mobile data. Downloads wait for Wi-Fi.')).toBeOnTheScreen();

  await advanceTime(() => services.network.setConnectionType('wifi'));

  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  expect(screen.getByText(/^0.1 MB used/)).toBeOnTheScreen();
});

it('downloads on cellular once Wi-Fi only is switched off', async () => {
  await renderWithRequestedTour('cellular');

  await advanceTime(() => fireEvent.press(screen.getByRole('switch', { name: 'Wi-Fi only' })));

  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});

it('offers Download anyway on an unknown network', async () => {
  await renderWithRequestedTour('unknown');

  await pressButton('Download anyway');

  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});

it('keeps the progress of a paused download, and resumes it', async () => {
  const { services } = await renderWithStalledAudio();

  await pressButton(`Pause: ${PACK_NAME}`);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByText(/[1-9]\d% of 0.1 MB/)).toBeOnTheScreen();
  services.faults.interceptRequest = null;
  await pressButton(`Resume: ${PACK_NAME}`);

  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});

it('asks before it discards a partial download', async () => {
  await renderWithStalledAudio();

  await pressButton(`Cancel download: ${PACK_NAME}`);
  expect(screen.getByText('In progress')).toBeOnTheScreen();
  await pressButton('Stop and discard');

  expect(screen.getByText('Bought, not downloaded')).toBeOnTheScreen();
});

it('says how much space to free, and retries', async () => {
  const { services } = await renderWithOwnedTour();
  services.files.setFreeSpaceBytes(0);

  await pressButton(`Download: ${PACK_NAME}`);
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByText('Free up about 0.1 MB and retry.')).toBeOnTheScreen();
  services.files.setFreeSpaceBytes(1_000_000);
  await pressButton(`Retry: ${PACK_NAME}`);

  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});

it('updates an outdated pack', async () => {
  const { app, services } = await renderWithRequestedTour();
  services.faults.packVersionOffset = 1;
  await advanceTime(() => app.controllers.catalogue.sync());
  expect(screen.getByText('Update available')).toBeOnTheScreen();

  await pressButton(`Update: ${PACK_NAME}`);

  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  expect(screen.queryByText('Update available')).toBeNull();
});

it('deletes a pack after a confirmation, and offers the owned tour again', async () => {
  await renderWithRequestedTour();

  await pressButton(`Delete: ${PACK_NAME}`);
  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  await pressButton('Delete');

  expect(screen.getByText('Bought, not downloaded')).toBeOnTheScreen();
  expect(screen.getByText(/^0 MB used/)).toBeOnTheScreen();
});
