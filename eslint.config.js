const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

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
          ],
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
