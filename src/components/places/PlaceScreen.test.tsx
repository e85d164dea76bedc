import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/testing/renderApp';

it('shows the description, the hours and the driver card', async () => {
  await renderApp('/places/wine-cellar');

  expect(screen.getByText('The story of Wine Cellar.')).toBeOnTheScreen();
  expect(screen.getByText('10:00–22:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Show to a driver/ })).toBeOnTheScreen();
});

it('shows the dates of an event', async () => {
  await renderApp('/places/autumn-festival');

  expect(screen.getByText('3–4 October 2099')).toBeOnTheScreen();
});

it('opens directions to the place', async () => {
  const { router } = await renderApp('/places/wine-cellar');

  await pressButton('Directions');

  expect(router.getPathnameWithParams()).toBe('/map?placeId=wine-cellar');
});

it('opens the sheet that adds the place to a trip', async () => {
  await renderApp('/places/wine-cellar');

  await pressButton('Add to trip');

  expect(screen.getByRole('heading', { name: 'Add to trip' })).toBeOnTheScreen();
});

it('marks an ended event that a trip still links to', async () => {
  await renderApp('/places/past-book-fair');

  expect(screen.getByText('This event has ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to trip' })).toBeNull();
});

it('shows the not-found screen for an unknown id', async () => {
  await renderApp('/places/unknown');

  expect(screen.getByText('This page is not in the guide')).toBeOnTheScreen();
});
