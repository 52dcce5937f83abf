const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// What browsers or Node provide and a phone does not. The preview and Jest would accept all of it.
const PHONE_MESSAGE = 'Hermes and React Native do not provide this.';
const MISSING_GLOBALS = [
  'BroadcastChannel',
  'Buffer',
  'crypto',
  'document',
  'DOMParser',
  'FinalizationRegistry',
  'history',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'matchMedia',
  'MessageChannel',
  'navigator',
  'sessionStorage',
  'Temporal',
  'WebAssembly',
  'window',
  'Worker',
];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!=next]';

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/', '**/.expo/', '**/*.gen.ts', 'server/', 'test-results/'] },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@dev/*', '**/dev/*'], message: 'Production code must not import dev/.' },
            { group: ['node:*'], message: PHONE_MESSAGE },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: PHONE_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((restriction) => ({ ...restriction, message: PHONE_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
        {
          selector: 'JSXOpeningElement[name.name=/^[a-z]/]',
          message: 'A phone has no HTML elements.',
        },
      ],
    },
  },
  {
    files: ['e2e/**', 'dev/scripts/**'],
    rules: {
      // Metro inlines environment variables, but these files run in Node.
      'expo/no-env-var-destructuring': 'off',
      // Playwright requires `{}` as the first parameter of a fixture without dependencies.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
