import { expect, it } from 'vitest';

import { findBundleProblems } from './findBundleProblems';

const PRODUCTION_PATHS = [
  '/index.tsx',
  '/src/services/native/nativeBilling.ts',
  '/node_modules/expo/dev/index.js',
];

it('accepts a bundle of the app and its libraries', () => {
  expect(findBundleProblems(PRODUCTION_PATHS)).toEqual([]);
});

it.each([
  '/dev/fakes/fakeBilling.ts',
  '/src/services/native/testing/expoIapMock.ts',
  '/server/src/config.ts',
])('reports %s', (path) => {
  expect(findBundleProblems([...PRODUCTION_PATHS, path])).toEqual([`the bundle holds ${path}`]);
});

it('reports source paths in an unexpected form, which would hide dev/', () => {
  expect(findBundleProblems(['/home/ci/index.tsx', '/home/ci/dev/fakes/fakeBilling.ts'])).toContain(
    'the bundle lacks /index.tsx',
  );
});
