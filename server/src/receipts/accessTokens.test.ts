import { afterEach, expect, it, vi } from 'vitest';

import { createAccessTokens, TOKEN_LIFETIME_S } from './accessTokens.ts';

const accessTokens = createAccessTokens('first secret');

afterEach(() => vi.useRealTimers());

it('accepts a token of another instance with the same secret', async () => {
  const token = await createAccessTokens('first secret').issueToken('art');

  expect(await accessTokens.findTourId(token)).toBe('art');
});

it('rejects a token signed with another secret', async () => {
  const token = await createAccessTokens('second secret').issueToken('art');

  expect(await accessTokens.findTourId(token)).toBeNull();
});

it('rejects a cached token once it expires', async () => {
  const token = await accessTokens.issueToken('art');
  await accessTokens.findTourId(token);

  vi.setSystemTime(Date.now() + TOKEN_LIFETIME_S * 1000);

  expect(await accessTokens.findTourId(token)).toBeNull();
});
