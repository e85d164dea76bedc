import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { getRowNames, getStoredIds, renderTrip, typeText } from './testing/renderTrip';

async function chooseItemAction(itemName, action) {
  await pressButton(`Reorder: ${itemName}`);
  await pressButton(new RegExp(action));
}

it('moves an item down without dragging', async () => {
  await renderTrip([['metekhi', 'narikala']]);

  await chooseItemAction('Metekhi Church', 'Move down');

  expect(getRowNames()).toEqual(['Narikala Fortress', 'Metekhi Church']);
});

it('stores the order of a finished drag, with a haptic', async () => {
  const { app, services } = await renderTrip([['metekhi', 'narikala', 'sameba']]);
  const handle = screen.getByLabelText('Reorder: Metekhi Church');

  await advanceTime(() => fireEvent(handle, 'reorder', { from: 0, to: 2 }));

  expect(getStoredIds(app)).toEqual([['narikala', 'sameba', 'metekhi']]);
  expect(services.device.haptics).toEqual(['selection']);
});

it('moves an item to the end of another day', async () => {
  const { app } = await renderTrip([['metekhi'], ['sameba']]);

  await chooseItemAction('Metekhi Church', 'Move to another day');
  await pressButton(/Day 2/);

  expect(getStoredIds(app)).toEqual([[], ['sameba', 'metekhi']]);
});

it('undoes a removal and keeps a move made in between', async () => {
  const { app } = await renderTrip([['metekhi', 'narikala', 'sameba']]);
  await chooseItemAction('Metekhi Church', 'Remove from this day');
  await chooseItemAction('Narikala Fortress', 'Move down');
  await pressButton('Close');

  await pressButton('Undo');

  expect(getStoredIds(app)).toEqual([['metekhi', 'sameba', 'narikala']]);
});

it('shortens a route, and undoes it', async () => {
  const { app } = await renderTrip([['metekhi', 'narikala', 'abanotubani']]);

  await pressButton('Shorten route');
  expect(getStoredIds(app)).toEqual([['metekhi', 'abanotubani', 'narikala']]);
  await pressButton('Undo');

  expect(getStoredIds(app)).toEqual([['metekhi', 'narikala', 'abanotubani']]);
});

it('undoes adding a tour, and keeps the stop that the day already had', async () => {
  const { app } = await renderTrip([['piazza']], { url: '/trips/trip/add' });

  await pressButton(/Squares of Batumi/);
  expect(getStoredIds(app)).toEqual([['piazza', 'europe-square', 'neptune-fountain']]);
  await pressButton('Undo');

  expect(getStoredIds(app)).toEqual([['piazza']]);
});

it('shows a saved note in its row', async () => {
  await renderTrip([['metekhi']]);

  await chooseItemAction('Metekhi Church', 'Add a note');
  await advanceTime(() =>
    fireEvent.changeText(screen.getByPlaceholderText(/^Tickets/), 'Go early'),
  );
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Go early/ })).toBeOnTheScreen();
});

it('refuses a note of 201 characters', async () => {
  await renderTrip([['metekhi']], { url: '/trips/trip/note?itemId=metekhi' });

  await typeText('Metekhi Church', 'a'.repeat(201));

  expect(screen.getByText('A note holds up to 200 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('labels the totals Approximate when the router fails', async () => {
  const services = createFakeServices();
  services.faults.routerMode = 'error';

  await renderTrip([['metekhi', 'abanotubani']], { services });

  expect(screen.getByText('Approximate')).toBeOnTheScreen();
  expect(screen.getByText('200 m · 3 min · Approximate')).toBeOnTheScreen();
});

it('shows the routes of an unopened day after an offline restart', async () => {
  const { services, router } = await renderTrip([[], ['metekhi', 'abanotubani']]);
  router.unmount();

  await renderApp('/trips/trip?dayIndex=1', {
    services: createFakeServices({ restartFrom: services, connectionType: 'none' }),
  });

  expect(screen.getAllByText('220 m · 3 min')).toHaveLength(2);
  expect(screen.queryByText(/Approximate/)).toBeNull();
});

it('offers the maps app for a leg over 3 km', async () => {
  const { services } = await renderTrip([['metekhi', 'turtle-lake']]);

  await pressButton(/Too far to walk/);

  expect(services.device.mapsAppRequests).toEqual([
    { target: { lat: 41.7003, lng: 44.7544 }, label: 'Turtle Lake' },
  ]);
});

it('keeps the saved name of a sight that is deleted from the catalogue', async () => {
  const { app, services } = await renderTrip([[]], { url: '/trips/new?items=sight:sameba' });
  await typeText('Trip name', 'Churches');
  await pressButton('Save');
  const sights = services.server.getRecords().sights.filter(({ id }) => id !== 'sameba');

  services.server.publish({ sights });
  await advanceTime(() => void app.controllers.catalogue.sync());

  expect(getRowNames()).toEqual(['Holy Trinity Cathedral']);
  expect(screen.getByText('No longer in the guide')).toBeOnTheScreen();
});

it('names the missing pack until it is downloaded', async () => {
  await renderTrip([['sameba']]);
  expect(screen.getByText('Tbilisi: city guide')).toBeOnTheScreen();

  await pressButton(/^Download · /);
  await advanceTime(undefined, 1000);

  expect(screen.queryByText(/city guide/)).toBeNull();
});

it('numbers the stops on the day map', async () => {
  await renderTrip([[], ['sameba', 'metekhi']], { url: '/trips/trip/map?dayIndex=1' });

  expect(screen.getByRole('button', { name: '2. Metekhi Church' })).toBeOnTheScreen();
});

it('shares the trip as text', async () => {
  const { services } = await renderTrip([['metekhi'], []]);

  await pressButton('Trip options');
  await pressButton(/Share as text/);

  expect(services.device.sharedTexts).toEqual([
    'Summer\n1–2 June 2027\n\nDay 1 · Tue 1 June\n1. Metekhi Church\n\nDay 2 · Wed 2 June\nNo stops yet',
  ]);
});

it('deletes a trip only after the confirm step', async () => {
  const { app } = await renderTrip([['metekhi']], { url: '/trips' });
  await pressButton(/Summer/);

  await pressButton('Trip options');
  await pressButton(/Delete trip/);
  expect(app.stores.trips.getState().trips).toHaveLength(1);
  await pressButton('Delete trip');

  expect(screen.getByText('No trips yet. Plan your first day.')).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown trip', async () => {
  await renderApp('/trips/unknown');

  expect(screen.getByText('This page is not in the guide')).toBeOnTheScreen();
});
