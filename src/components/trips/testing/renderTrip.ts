import { fireEvent, screen } from '@testing-library/react-native';

import { createTestTrip, getIdsByDay } from '@/domain/trips/testing/trips';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

export function renderTrip(idsByDay, { url = '/trips/trip', ...options } = {}) {
  const prepare = ({ stores }) => stores.trips.setState({ trips: [createTestTrip(idsByDay)] });
  return renderApp(url, { ...options, prepare });
}

export function getStoredIds(app) {
  return getIdsByDay(app.stores.trips.getState().trips[0]);
}

export async function typeText(label, text) {
  await advanceTime(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}`));
  await advanceTime(() => fireEvent.changeText(screen.getByTestId('date-picker'), date));
}

export async function selectDay(dayNumber) {
  const chip = screen.getByRole('tab', { name: new RegExp(`^Day ${dayNumber} `) });
  await advanceTime(() => fireEvent.press(chip));
}

/** Returns the names in the editor's rows, top to bottom. */
export function getRowNames() {
  return screen
    .queryAllByLabelText(/^Reorder: /)
    .map((handle) => handle.props.accessibilityLabel.replace('Reorder: ', ''));
}
