import { resetAppState } from './appStateMock';
import { resetFileSystemMock } from './expoFileSystemMock';
import { resetIapMock } from './expoIapMock';
import { resetLocationMock } from './expoLocationMock';
import { setNetworkType } from './expoNetworkMock';

// A test imports this file before any adapter.
jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock'));
jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-iap', () => jest.requireActual('./expoIapMock'));
jest.mock('expo-location', () => jest.requireActual('./expoLocationMock'));
jest.mock('expo-network', () => jest.requireActual('./expoNetworkMock'));
jest.mock('expo-task-manager', () => jest.requireActual('./expoLocationMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('react-native-maps', () => jest.requireActual('./reactNativeMapsMock'));

beforeEach(() => {
  resetAppState();
  resetFileSystemMock();
  resetIapMock();
  resetLocationMock();
  setNetworkType('WIFI');
});
