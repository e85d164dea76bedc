import type { Config } from 'tailwindcss';

import { colors, radii, SCREEN_MARGIN } from './src/design-system/tokens';

export default {
  content: { relative: true, files: ['./{app,src}/**/*.tsx', './dev/*/*.tsx'] },
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no type declarations
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
      spacing: { screen: `${SCREEN_MARGIN}px` },
    },
  },
} satisfies Config;
