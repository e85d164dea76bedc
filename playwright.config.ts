import { defineConfig } from '@playwright/test';

import { createConfig } from './e2e/support/createConfig';
import { TOUR } from './e2e/support/records';

export default defineConfig(createConfig(`--tour ${TOUR.id}`), {
  projects: [
    {
      name: 'journeys',
      testDir: 'e2e/journeys',
      use: { locale: 'en', viewport: { width: 390, height: 844 }, screenshot: 'only-on-failure' },
    },
    {
      name: 'accessibility',
      testDir: 'e2e/accessibility',
      // The narrowest phone has the smallest controls.
      use: { locale: 'en', viewport: { width: 320, height: 568 } },
    },
  ],
});
