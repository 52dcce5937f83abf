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
]);
