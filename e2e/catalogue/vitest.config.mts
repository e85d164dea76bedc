import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/catalogue/*.test.ts'],
    globalSetup: 'e2e/catalogue/publishCatalogue.ts',
    testTimeout: 180_000,
    expect: { poll: { timeout: 120_000 } },
  },
  resolve: { alias: { '@': fileURLToPath(new URL('../../src', import.meta.url)) } },
});
