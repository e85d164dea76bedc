import { screen } from '@testing-library/react-native';

import { getRenderedOrder } from '@/testing/getRenderedOrder';
import { pressButton, renderApp } from '@/testing/renderApp';

const TEXTS = ['Tbilisi', 'Batumi', 'The metro', 'All of Georgia', 'Paying'];

it("lists the destination's tips, then the country-wide ones", async () => {
  await renderApp('/tips?destinationId=tbilisi');

  expect(getRenderedOrder(TEXTS)).toEqual(['Tbilisi', 'The metro', 'All of Georgia', 'Paying']);
});

it('lists only the country-wide tips for a destination that has none', async () => {
  await renderApp('/tips?destinationId=batumi');

  expect(getRenderedOrder(TEXTS)).toEqual(['All of Georgia', 'Paying']);
});

it('opens a tip', async () => {
  await renderApp('/tips?destinationId=tbilisi');

  await pressButton(/The metro/);

  expect(screen.getByText('There are two lines.')).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown tip', async () => {
  await renderApp('/tips/unknown');

  expect(screen.getByText('This page is not in the guide')).toBeOnTheScreen();
});
