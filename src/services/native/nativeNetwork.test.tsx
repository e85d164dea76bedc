import './testing/mockExpoModules';

import { createNativeNetwork } from './nativeNetwork';
import { setNetworkType } from './testing/expoNetworkMock';

it.each([
  ['NONE', 'none'],
  ['WIFI', 'wifi'],
  ['ETHERNET', 'wifi'],
  ['CELLULAR', 'cellular'],
  ['VPN', 'unknown'],
  ['UNKNOWN', 'unknown'],
])('reads the type %s as %s', async (type, expectedType) => {
  setNetworkType(type);

  expect(await createNativeNetwork().getConnectionType()).toBe(expectedType);
});

it('reports a change of type, and no repeat of it', () => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);

  ['CELLULAR', 'CELLULAR', 'NONE'].forEach(setNetworkType);

  expect(listener.mock.calls).toEqual([['cellular'], ['none']]);
});
