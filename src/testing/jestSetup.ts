jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and the sheet warns when it finds no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// expo-router replaces Reanimated with a mock that the sheets and the drag list cannot run on.
jest.requireActual('expo-router/build/testing-library/mocks');
jest.dontMock('react-native-reanimated');
