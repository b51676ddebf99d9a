const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each folder may import only from those after it. */
const LAYERS = ['app', 'components', 'services', 'utils', 'types'];
const TESTS = ['**/*.test.{ts,tsx}'];
/** What Node and browsers have, but Hermes or React Native's polyfills lack. */
const MISSING_ON_PHONES = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
];

module.exports = defineConfig([
  { ignores: ['build', 'dist', 'public', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The compiler checks both, and sees through re-exports.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^@/build/'] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: `./${layer}`,
            from: LAYERS.slice(0, index + 1).map((above) => `./${above}`),
            message: `Imports point one way: ${LAYERS.join(' → ')}.`,
          })),
        },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use the secure random source.' },
        ...MISSING_ON_PHONES.map((name) => ({ ...name, message: 'Phones do not have it.' })),
      ],
    },
  },
  {
    files: ['utils/**/*.ts', 'types/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'node:*'] }],
      'no-restricted-globals': ['error', 'Date', 'performance', 'crypto', 'setTimeout', 'fetch'],
    },
  },
  {
    files: ['*.js', 'scripts/**/*.{js,mjs}'],
    languageOptions: {
      globals: { __dirname: 'readonly', Buffer: 'readonly', process: 'readonly' },
    },
  },
]);
