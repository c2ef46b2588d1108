const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'test-results', 'mobile/src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, without parsing every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'parent', 'sibling'],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXElement[openingElement.name.name!='Text'], JSXFragment) > :matches(JSXText[value!=/^\\s*\\n\\s*$/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'A string outside Text renders in a browser and fails on a phone.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: the package index adds megabytes to the bundle.',
          })),
          patterns: [{ group: ['**/dev/**'], message: 'The product must not import development code.' }],
        },
      ],
    },
  },
]);
