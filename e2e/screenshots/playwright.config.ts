import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '@ambavi/contract';

import { createConfig } from '../support/createConfig';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Filter by state with `--grep tour-`, and by language or width with `--project 'ka-*'`. */
export default defineConfig(createConfig(), {
  projects: LANGUAGES.flatMap((locale) =>
    VIEWPORTS.map((viewport) => ({
      name: `${locale}-${viewport.width}`,
      use: { locale, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
