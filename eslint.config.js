const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'context', 'stores', 'services', 'lib', 'constants'];
const DEVELOPMENT_DIRECTORIES = ['./dev', './tests', './e2e', './benchmarks'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, index).map((name) => `./${name}`), ...DEVELOPMENT_DIRECTORIES],
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'expo-env.d.ts'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './index.tsx', from: DEVELOPMENT_DIRECTORIES }] },
      ],
      // decimal.js, papaparse and fast-check document their default export as the entry point.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // These rules parse every dependency on each run; tsc reports the same errors.
      'import/namespace': 'off',
      // tsc reports redeclarations and permits a type and a value with one name.
      '@typescript-eslint/no-redeclare': 'off',
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({
          property,
          message: 'Hermes does not implement it on both platforms.',
        })),
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['lib/**', 'stores/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo', 'expo-*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
