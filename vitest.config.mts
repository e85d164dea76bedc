import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      'server',
      { extends: true, test: { name: 'app', include: ['{src,contract,dev}/**/*.test.ts'] } },
    ],
  },
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
});
