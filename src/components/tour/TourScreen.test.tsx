import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { buyAndDownloadTour, buyTour, TOUR } from '@/testing/tourFixtures';

const TOUR_URL = `/tours/${TOUR.id}`;

async function confirmPurchase() {
  await pressButton('Buy for $4.99');
  await pressButton('Confirm');
}

it('acceptance check 2: a confirmed purchase shows Owned and enables Download', async () => {
  await renderApp(TOUR_URL);

  await confirmPurchase();

  expect(screen.getByText('Owned', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Download/ }).at(-1)).toBeEnabled();
});

it('acceptance check 4: a download on cellular waits for Wi-Fi, then starts', async () => {
  const { services } = await renderApp(TOUR_URL, { prepare: buyTour });
  await advanceTime(() => services.network.setConnectionType('cellular'));

  await pressButton(/^Download/);
  expect(screen.getByText(/Waiting for Wi-Fi/)).toBeOnTheScreen();
  await advanceTime(() => services.network.setConnectionType('wifi'));

  expect(screen.getByText(/Ready offline/)).toBeOnTheScreen();
});

it('previews the first two stops of a locked tour and locks the others', async () => {
  await renderApp(TOUR_URL);

  expect(screen.getAllByText('Free preview')).toHaveLength(2);
  expect(screen.getAllByText(/^Locked/)).toHaveLength(TOUR.stopIds.length - 2);
});

it('disables Buy with "Connect to buy" while offline', async () => {
  const { services } = await renderApp(TOUR_URL);

  await advanceTime(() => services.network.setConnectionType('none'));

  expect(screen.getByRole('button', { name: /^Buy/ })).toBeDisabled();
  expect(screen.getByText('Connect to buy')).toBeOnTheScreen();
});

it.each([
  ['cancel', /Purchase cancelled/],
  ['unavailable', /could not complete the purchase/],
  ['offline', /store is out of reach/],
  ['pending', /Waiting for the store to confirm/],
])('explains the "%s" outcome in the purchase sheet', async (outcome, expectedMessage) => {
  const { services } = await renderApp(TOUR_URL);
  services.billing.outcome = outcome;

  await confirmPurchase();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('offers the download in a language that was chosen offline', async () => {
  const { app, services } = await renderApp(TOUR_URL, { prepare: buyAndDownloadTour });
  await advanceTime(() => services.network.setConnectionType('none'));

  await advanceTime(() => app.stores.settings.setState({ lang: 'ru' }));

  expect(screen.getByRole('heading', { name: 'Старый Тбилиси' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Скачать/ })).toBeEnabled();
});

it('asks before it ends a running tour to start another', async () => {
  const { app } = await renderApp('/tours/batumi-squares', {
    async prepare({ controllers, stores }) {
      for (const tour of stores.catalogue.getState().catalogue.tours.values()) {
        await controllers.purchases.buy(tour.productId);
      }
      controllers.tourSession.start(TOUR);
    },
  });

  await pressButton('Start tour');

  expect(screen.getByText('End the current tour?')).toBeOnTheScreen();
  expect(app.stores.tourSession.getState().session.tourId).toBe(TOUR.id);
});
