import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { TOURS } from '../fakes/catalogue/fixedRecords';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSimulation } from '../simulation/createSimulation';
import { createSwitchStore, type Switches } from '../simulation/switches';
import { DebugShell } from './DebugShell';

async function renderShell(initialSwitches?: Partial<Switches>) {
  const simulation = createSimulation(createFakeServices(), createSwitchStore(initialSwitches));
  render(<DebugShell simulation={simulation}>{null}</DebugShell>);
  await act(() => jest.advanceTimersByTimeAsync(100));
  const app = await simulation.app;
  async function startTour() {
    await app.controllers.purchases.buy(TOURS.oldTbilisi.productId);
    app.controllers.tourSession.start(TOURS.oldTbilisi);
    await jest.advanceTimersByTimeAsync(100);
  }
  return { ...app, startTour: () => act(startTour) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));

it('switches the network from the opened panel', async () => {
  const { stores } = await renderShell();

  fireEvent.press(screen.getByRole('button', { name: 'Open debug panel' }));
  fireEvent.press(screen.getByRole('button', { name: 'Network: Cellular' }));

  expect(stores.connection.getState().connectionType).toBe('cellular');
});

it('offers the simulated walk only while a tour runs', async () => {
  const { stores, startTour } = await renderShell();
  expect(screen.queryByText('Simulate the walk')).toBeNull();
  await startTour();

  fireEvent.press(screen.getByRole('button', { name: 'Simulate the walk' }));

  expect(stores.tourSession.getState().session?.reachedIds).toEqual(['metekhi']);
});

it('shows no control when hidden', async () => {
  const { startTour } = await renderShell({ isPanelHidden: true });

  await startTour();

  expect(screen.queryAllByRole('button')).toEqual([]);
});
