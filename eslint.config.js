const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.ts', '{app,components,hooks,lib,locales}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NO_BROWSER_BRANCH = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'Pass a stand-in from dev/ through DeviceServices instead of testing for the browser.',
};
const NO_COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|(rgb|hsl)a?\\()/]',
  message: 'Use a colour token from lib/theme.ts.',
};

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'test-results', 'lib/api/generated-*.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', NO_BROWSER_BRANCH, NO_COLOR_LITERAL],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The index bundles every icon font. Use Icon.' },
      ],
      // Imports point one way: app -> components -> hooks -> lib.
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: '.', from: ['dev', 'test', 'e2e', 'server'] },
            { target: 'components', from: 'app' },
            { target: 'hooks', from: ['app', 'components'] },
            { target: 'lib', from: ['app', 'components', 'hooks'] },
          ],
        },
      ],
    },
  },
  {
    files: ['lib/theme.ts', 'components/avatar/**'],
    rules: { 'no-restricted-syntax': ['error', NO_BROWSER_BRANCH] },
  },
]);
