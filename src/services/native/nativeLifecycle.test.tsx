import './testing/mockExpoModules';

import { createNativeLifecycle } from './nativeLifecycle';
import { setAppState } from './testing/appStateMock';

it('stays in the foreground under a system dialog', () => {
  const listener = jest.fn();
  createNativeLifecycle().subscribe(listener);

  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
