import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

import { TOURS } from '../../../dev/fakes/catalogue/fixedRecords';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';

const TOUR_PACK = { packType: 'tour', ownerId: 'old-tbilisi', lang: 'en' };

async function installTour({ controllers }) {
  await controllers.purchases.buy(TOURS.oldTbilisi.productId);
  controllers.downloads.start(TOUR_PACK);
}

it('downloads a city guide over mobile data after Download anyway', async () => {
  await renderApp('/destinations/tbilisi', {
    services: createFakeServices({ connectionType: 'cellular' }),
  });
  await pressButton('Download · 0.1 MB');
  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();

  await pressButton('Download anyway');

  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});

it('says that a pack is not published yet', async () => {
  const services = createFakeServices();
  services.faults.interceptRequest = async ({ url }) => {
    const body = await (await services.server.fetch(url)).json();
    const destinations = body.destinations.map((destination) => ({ ...destination, guides: {} }));
    return new Response(JSON.stringify({ ...body, destinations }));
  };

  await renderApp('/destinations/tbilisi', { services });

  expect(screen.getByText('Not ready to download yet')).toBeOnTheScreen();
});

it("shows an installed pack's state in its tour's row", async () => {
  await renderApp('/destinations/tbilisi', { prepare: installTour });

  expect(screen.getByRole('button', { name: /Old Tbilisi/ })).toHaveTextContent(/Ready offline/);
});

it('offers the download for later after an offline switch of language', async () => {
  const { app, services } = await renderApp('/tours/old-tbilisi', { prepare: installTour });
  await advanceTime(() => services.network.setConnectionType('none'));
  await advanceTime(() => app.stores.settings.setState({ lang: 'ru' }));

  await pressButton(/^Скачать/);

  expect(screen.getByText('Ожидание сети')).toBeOnTheScreen();
});
