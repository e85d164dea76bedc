import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { nativeDevice } from './nativeDevice';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('opens the maps app with the label as text', async () => {
  await nativeDevice.openMapsApp({ lat: 41.69, lng: 44.81 }, 'Wine & Cheese (Old Town)');

  const label = 'Wine%20%26%20Cheese%20%28Old%20Town%29';
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? `maps://?ll=41.69,44.81&q=${label}`
      : `geo:41.69,44.81?q=41.69,44.81(${label})`,
  );
});
