const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Imports point down this list.
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'state',
  'services',
  'data',
  'domain',
  'core',
];
const FEATURES = ['challenges', 'journal', 'lock', 'settings', 'shell', 'sky', 'sounds'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
  { target: './src/features', from: './src/data' },
  { target: './src/components', from: ['./src/state', './src/services', './src/data'] },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
];

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'test-results', 'android', 'ios'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'process'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes may lack Array.prototype.toSorted.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes may lack Intl.Segmenter.' },
      ],
    },
  },
  // Jest resolves the @test alias; tsconfig.json omits it so that source cannot use it.
  { files: TEST_FILES, rules: { 'import/no-unresolved': ['error', { ignore: ['^@test/'] }] } },
]);
