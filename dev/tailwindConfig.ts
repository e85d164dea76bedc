import type { Config } from 'tailwindcss';

import rootConfig from '../tailwind.config';

/** NativeWind runs Tailwind in an entry's directory, which is two levels below the root. */
export const entryTailwindConfig: Config = {
  ...rootConfig,
  content: {
    relative: true,
    files: rootConfig.content.files.map((glob) => `../../${glob.replace('./', '')}`),
  },
};
