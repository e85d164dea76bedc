import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createApp } from '@/createApp';
import { AppProviders } from '@/providers/AppProviders';

import { createFakeServices } from '../../dev/fakes/createFakeServices';

const SETTLE_MS = 100;

afterEach(() => jest.clearAllTimers());

/** Runs `action`, then the promises and timers of the next `durationMs`. */
export async function advanceTime(action = () => {}, durationMs = SETTLE_MS) {
  await act(async () => void (await action()));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name) {
  await advanceTime(() => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}

/** Renders the whole app at `url` over fake services. `prepare(app)` runs before the first render. */
export async function renderApp(
  url = '/',
  { services = createFakeServices(), prepare = (_app) => {} } = {},
) {
  jest.useFakeTimers();
  const app = await createApp(services);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  await prepare(app);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  const router = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders app={app}>{children}</AppProviders>,
  });
  await advanceTime();
  return { app, services, router };
}
