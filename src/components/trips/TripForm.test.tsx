import { screen } from '@testing-library/react-native';

import { createIds } from '@/domain/trips/testing/trips';
import { pressButton, renderApp } from '@/testing/renderApp';

import {
  getRowNames,
  getStoredIds,
  pickDate,
  renderTrip,
  selectDay,
  typeText,
} from './testing/renderTrip';

async function openTripForm() {
  await pressButton('Trip options');
  await pressButton(/Name and dates/);
}

it('acceptance check 9: a trip of 1–3 June shows 3 days, and totals for 3 sights on day 2', async () => {
  await renderApp('/trips');
  expect(screen.getByText('No trips yet. Plan your first day.')).toBeOnTheScreen();

  await pressButton('New trip');
  await typeText('Trip name', 'Tbilisi weekend');
  await pickDate('Start date', '2027-06-01');
  await pickDate('End date', '2027-06-03');
  await pressButton('Save');
  await selectDay(2);
  await pressButton('Add a sight or place');
  for (const name of ['Metekhi Church', 'Sulphur Baths', 'Narikala Fortress']) {
    await typeText('Search', name);
    await pressButton(new RegExp(name));
  }
  await pressButton('Done · 3 stops');

  expect(screen.getAllByRole('tab', { name: /^Day / })).toHaveLength(3);
  expect(screen.getByRole('tab', { name: 'Day 2 · Wed 2 June · 3 stops' })).toBeSelected();
  expect(screen.getByText('460 m · 7 min')).toBeOnTheScreen();
});

it('acceptance check 10: the items of a removed day appear at the end of day 2', async () => {
  await renderTrip([[], ['metekhi'], ['narikala', 'sameba']]);

  await openTripForm();
  await pickDate('End date', '2027-06-02');
  expect(screen.getByText(/2 stops will move to the end of day 2/)).toBeOnTheScreen();
  await pressButton('Save');
  await selectDay(2);

  expect(screen.getAllByRole('tab', { name: /^Day / })).toHaveLength(2);
  expect(getRowNames()).toEqual(['Metekhi Church', 'Narikala Fortress', 'Holy Trinity Cathedral']);
});

it('acceptance check 12: an end date before the start date disables Save', async () => {
  await renderTrip([[], []]);

  await openTripForm();
  await pickDate('End date', '2027-05-31');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('End date must be on or after start date')).toBeOnTheScreen();
});

it('refuses, with the count, dates that would overfill the last day', async () => {
  await renderTrip([createIds(40), ['metekhi']], { url: '/trips/trip/edit' });

  await pickDate('End date', '2027-06-01');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Day 1 would have 41 stops. A day holds up to 40.')).toBeOnTheScreen();
});

it('asks for a name when Save is pressed without one', async () => {
  await renderApp('/trips/new');

  await pressButton('Save');

  expect(screen.getByText('Give the trip a name')).toBeOnTheScreen();
});

it('keeps a typed name when the discard question is cancelled', async () => {
  await renderApp('/trips/new');
  await typeText('Trip name', 'Svaneti');

  await pressButton('Back');
  await pressButton('Cancel');

  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Svaneti');
});

it('leaves the form when the discard question is confirmed', async () => {
  await renderApp('/trips');
  await pressButton('New trip');
  await typeText('Trip name', 'Svaneti');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('No trips yet. Plan your first day.')).toBeOnTheScreen();
});

it('starts a new trip with the sight that it was created from', async () => {
  await renderApp('/sights/sameba');

  await pressButton('Add to trip');
  await pressButton('New trip');
  await typeText('Trip name', 'Churches');
  await pressButton('Save');

  expect(getRowNames()).toEqual(['Holy Trinity Cathedral']);
});

it("appends a tour's stops to the chosen day", async () => {
  const { app } = await renderTrip([[], ['sameba']], { url: '/tours/batumi-squares' });

  await pressButton('Add to trip');
  await pressButton(/Day 2/);

  expect(getStoredIds(app)).toEqual([
    [],
    ['sameba', 'piazza', 'europe-square', 'neptune-fountain'],
  ]);
});
