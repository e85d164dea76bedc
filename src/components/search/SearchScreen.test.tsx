import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { buyTour, TOUR } from '@/testing/tourFixtures';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';

async function typeQuery(query) {
  await advanceTime(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

async function withdrawTour(app) {
  app.services.server.publish({ tours: [{ ...TOUR, isWithdrawn: true }] });
  await app.controllers.catalogue.sync();
}

it.each([
  ['en', 'Narikala Fortress'],
  ['ru', 'Крепость Нарикала'],
  ['ka', 'ნარიყალა'],
])('finds the same sight in three scripts when the language is %s', async (languageCode, name) => {
  await renderApp('/search', { services: createFakeServices({ languageCode }) });

  for (const query of ['narikala', 'Нарикала', 'ნარიყალა']) {
    await typeQuery('');
    await typeQuery(query);
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
});

it.each([
  ['metekhi', /Metekhi Church/, '/sights/metekhi'],
  ['old tbilisi', /Old Tbilisi/, '/tours/old-tbilisi'],
  ['khinkali', /Khinkali House/, '/places/khinkali-house'],
  ['lari', /Paying/, '/tips/paying'],
  ['batumi', /Destination/, '/destinations/batumi'],
])('opens the result of "%s" offline', async (query, name, expectedPath) => {
  const { services, router } = await renderApp('/search');
  await advanceTime(() => services.network.setConnectionType('none'));

  await typeQuery(query);
  await pressButton(name);

  expect(router.getPathname()).toBe(expectedPath);
});

it('searches for a suggestion', async () => {
  await renderApp('/search');

  await pressButton('Restaurant');

  expect(screen.getByText('Khinkali House')).toBeOnTheScreen();
  expect(screen.getByText('Harbour Cafe')).toBeOnTheScreen();
});

it('offers to clear a query that finds nothing', async () => {
  await renderApp('/search');
  await typeQuery('zzzz');
  expect(screen.getByText('Nothing found for “zzzz”')).toBeOnTheScreen();

  await pressButton('Clear search');

  expect(screen.getByText('Try one of these')).toBeOnTheScreen();
});

it('leaves out an event that has ended', async () => {
  await renderApp('/search');

  await typeQuery('event');

  expect(screen.getByText('Autumn Festival')).toBeOnTheScreen();
  expect(screen.queryByText('Book Fair')).toBeNull();
});

it('leaves out a withdrawn tour that is not owned', async () => {
  const { app } = await renderApp('/search');
  await typeQuery('old tbilisi');
  expect(screen.getByText('Old Tbilisi')).toBeOnTheScreen();

  await advanceTime(() => withdrawTour(app));

  expect(screen.queryByText('Old Tbilisi')).toBeNull();
});

it('lists a withdrawn tour for its owner', async () => {
  const { app } = await renderApp('/search', { prepare: buyTour });
  await advanceTime(() => withdrawTour(app));

  await typeQuery('old tbilisi');

  expect(screen.getByText('Old Tbilisi')).toBeOnTheScreen();
});

it('asks to connect once when there is no catalogue', async () => {
  await renderApp('/search', { services: createFakeServices({ connectionType: 'none' }) });

  await typeQuery('narikala');

  expect(screen.getByText('Connect once to load the catalogue')).toBeOnTheScreen();
});
