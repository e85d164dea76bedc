import { screen } from '@testing-library/react-native';

import { getRenderedOrder } from '@/testing/getRenderedOrder';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { selectChip } from '@/testing/selectChip';

import { SIGHTS } from '../../../dev/fakes/catalogue/fixedSights';

const URL = '/sights?destinationId=tbilisi';
const NAMES = Object.values(SIGHTS).map((sight) => sight.name.en);

it('lists the sights of the destination by name', async () => {
  await renderApp('/sights?destinationId=batumi');

  expect(getRenderedOrder(NAMES)).toEqual(['Europe Square', 'Neptune Fountain', 'Piazza Square']);
});

it('captions a sight with its type, access and distance, nearest first', async () => {
  const { services } = await renderApp(URL);

  await advanceTime(() => services.location.moveTo(SIGHTS.metekhi));

  expect(getRenderedOrder(NAMES).slice(0, 2)).toEqual(['Metekhi Church', 'Sulphur Baths']);
  expect(screen.getByText('Church · In a tour · 0 m')).toBeOnTheScreen();
  expect(screen.getByText('Church · Free · 930 m')).toBeOnTheScreen();
});

it('filters by group', async () => {
  await renderApp(URL);

  await selectChip('Churches and temples');

  expect(getRenderedOrder(NAMES)).toEqual([
    'Great Synagogue',
    'Holy Trinity Cathedral',
    'Metekhi Church',
  ]);
});

it('combines the free and audio filters', async () => {
  await renderApp(URL);

  await selectChip('Free');
  await selectChip('With audio');

  expect(getRenderedOrder(NAMES)).toEqual(['Dry Bridge Market', 'Holy Trinity Cathedral']);
});

it('offers to clear filters that match nothing', async () => {
  await renderApp('/sights?destinationId=batumi');
  await selectChip('Free');
  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();

  await pressButton('Show all');

  expect(getRenderedOrder(NAMES)).toHaveLength(3);
});

it('opens a sight', async () => {
  const { router } = await renderApp(URL);

  await pressButton(/Turtle Lake/);

  expect(router.getPathname()).toBe('/sights/turtle-lake');
});
