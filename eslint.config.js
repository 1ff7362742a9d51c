const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Top to bottom: a layer may import only from those after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'state',
  'services',
  'models',
  'constants',
  'locales',
].map((layer) => `./src/${layer}`);

const TESTS = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['build', 'test-results', 'android', 'ios', '**/.expo'] },
  expo,
  {
    settings: { 'import/internal-regex': '^@(assets)?/', 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets}/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      // Request addresses hold the FIRMS key, so nothing is logged.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1),
              message: 'Imports run downward only: see docs/architecture.md.',
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/models/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Models take the time as an argument.' },
      ],
    },
  },
]);
