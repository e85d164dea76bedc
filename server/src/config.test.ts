import path from 'node:path';

import { expect, it } from 'vitest';

import { readDirectoryConfig, readServerConfig, readStoreConfig } from './config.ts';

const environment = { DATABASE_URL: 'postgres://localhost/ambavi', TOKEN_SECRET: 'x'.repeat(32) };

it('names every invalid variable at once', () => {
  expect(() => readServerConfig({ PORT: 'eighty' })).toThrow(/DATABASE_URL.*PORT.*TOKEN_SECRET/s);
});

it('refuses a short TOKEN_SECRET', () => {
  expect(() => readServerConfig({ ...environment, TOKEN_SECRET: 'short' })).toThrow('TOKEN_SECRET');
});

it('treats an empty variable as unset', () => {
  expect(readServerConfig({ ...environment, PORT: '' }).port).toBe(3000);
});

it('refuses an environment with no store', () => {
  expect(() => readStoreConfig({ GOOGLE_PLAY_PUBLIC_KEY: '' })).toThrow('no store is configured');
});

it('resolves directories without a database', () => {
  expect(readDirectoryConfig({}).mediaDirectory).toBe(path.resolve('var/media'));
});
