import { fireEvent, screen } from '@testing-library/react-native';

import { getRenderedOrder } from '@/testing/getRenderedOrder';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { selectChip } from '@/testing/selectChip';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';

const URL = '/places?destinationId=tbilisi';
const NAMES = [
  'Autumn Festival',
  'Book Fair',
  'Carpet Gallery',
  'Harbour Cafe',
  'Khinkali House',
  'Wine Cellar',
];
const WINE_CELLAR = { lat: 41.6908, lng: 44.8092 };

async function chooseDates(startDate, endDate) {
  await pressButton(/Event dates/);
  await pressButton(/^From/);
  await advanceTime(() => fireEvent.changeText(screen.getByTestId('date-picker'), startDate));
  await pressButton(/^To/);
  await advanceTime(() => fireEvent.changeText(screen.getByTestId('date-picker'), endDate));
  await pressButton('Show events');
}

it('sorts by name without a position, and hides the ended event', async () => {
  await renderApp(URL, { services: createFakeServices({ locationAccess: 'denied' }) });

  expect(getRenderedOrder(NAMES)).toEqual([
    'Autumn Festival',
    'Carpet Gallery',
    'Khinkali House',
    'Wine Cellar',
  ]);
});

it('sorts by distance once the position is known', async () => {
  const { services } = await renderApp(URL);

  await advanceTime(() => services.location.moveTo(WINE_CELLAR));

  expect(getRenderedOrder(NAMES)).toEqual([
    'Wine Cellar',
    'Autumn Festival',
    'Carpet Gallery',
    'Khinkali House',
  ]);
  expect(screen.getByText('Event · 210 m')).toBeOnTheScreen();
});

it('explains location before it asks, then sorts by distance', async () => {
  const services = createFakeServices({ locationAccess: 'undetermined' });
  services.location.moveTo(WINE_CELLAR);
  await renderApp(URL, { services });

  await pressButton('Sort by distance');
  await pressButton('Continue');

  expect(getRenderedOrder(NAMES)[0]).toBe('Wine Cellar');
});

it('filters by category', async () => {
  await renderApp(URL);

  await selectChip('Bars');

  expect(getRenderedOrder(NAMES)).toEqual(['Wine Cellar']);
});

it('shows only the events that overlap the chosen dates', async () => {
  await renderApp(URL);

  await chooseDates('2099-10-04', '2099-10-10');

  expect(getRenderedOrder(NAMES)).toEqual(['Autumn Festival']);
});

it('offers every event when none is on the chosen dates', async () => {
  await renderApp(URL);
  await chooseDates('2099-10-05', '2099-10-10');
  expect(screen.getByText('No events on these dates')).toBeOnTheScreen();

  await pressButton('Show all');

  expect(getRenderedOrder(NAMES)).toEqual(['Autumn Festival']);
});

it('drops the dates when another category is chosen', async () => {
  await renderApp(URL);
  await chooseDates('2099-10-04', '2099-10-10');

  await selectChip('Shops');

  expect(getRenderedOrder(NAMES)).toEqual(['Carpet Gallery']);
});

it('hides an event when its last day ends in Tbilisi while the list is open', async () => {
  await renderApp(URL);
  jest.setSystemTime(new Date('2099-10-04T23:58:00+04:00'));
  await advanceTime(undefined, 60_000);
  expect(screen.getByText('Autumn Festival')).toBeOnTheScreen();

  await advanceTime(undefined, 120_000);

  expect(screen.queryByText('Autumn Festival')).toBeNull();
});

it('shows the not-found screen for an unknown destination', async () => {
  await renderApp('/places?destinationId=atlantis');

  expect(screen.getByText('This page is not in the guide')).toBeOnTheScreen();
});
