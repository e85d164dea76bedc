import type { KnipConfig } from 'knip';

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'app/**/*.tsx',
        'dev/{browser,phone}/{index.ts,*.config.{js,ts}}',
        'dev/server/publishInBackground.ts',
        'plugins/*',
      ],
    },
    server: {
      entry: ['src/commands/*.ts', 'src/publishing/media/speechWorker.js'],
      // Mapnik reads these fonts by path.
      ignoreDependencies: ['@expo-google-fonts/.*'],
    },
  },
} satisfies KnipConfig;
