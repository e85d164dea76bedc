import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** A layer may import the layers after it, and none before it. */
const LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/controllers'],
  ['./src/store', './src/api'],
  ['./src/services'],
  ['./src/domain'],
  ['./contract'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way; see docs/architecture.md.',
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'var', 'data', 'test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], rules: typescriptConfigs.recommended.at(-1).rules },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // TypeScript checks these, and knows how each package's exports resolve.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./app', './src', './server', './contract', './index.tsx'],
              from: './dev',
              message: 'Stand-ins are handed in by a dev entry point.',
            },
            {
              target: ['./app', './src/!(services)/**', './src/*.*', './src/services/*.ts'],
              from: './src/services/native/**',
              message: 'Only an entry point imports the native adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [{ name: 'react-native', importNames: ['Text'], message: 'Use AppText.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]', message: 'Use a colour token.' },
      ],
    },
  },
  { files: ['server/**', 'e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
