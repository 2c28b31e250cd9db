const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['dist', 'screenshots', 'test-results', '**/.expo'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // fast-check documents its default export as the way to import it.
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import "date-fns/<function>": Metro bundles the whole index.' },
            { name: '@expo/vector-icons', message: 'Use components/Icon: the index bundles every font.' },
          ],
          patterns: [
            {
              regex: '^(\\.{1,2}/)+(dev|test|e2e|bench)/',
              message: 'Production code must not import tooling.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$|^Notice$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'A string outside a text component is an error on a phone.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({
          property,
          message: `Hermes does not implement ${property}.`,
        })),
      ],
    },
  },
]);
