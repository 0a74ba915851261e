const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Ordered from the top: a layer imports only the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'config', 'lib', 'domain'];
const TEST_FILES = ['**/__tests__/**'];

function restrictImports(directory, forbiddenDirectories) {
  const patterns = [
    { regex: `^@/(${forbiddenDirectories.join('|')})/`, message: `${directory}/ cannot import this layer.` },
    { regex: '^\\.\\./', message: 'Import from another directory through the "@/" alias.' },
  ];
  if (directory !== 'functions') {
    patterns.push({
      regex: '^@/functions/',
      allowTypeImports: directory === 'services',
      message: "The app imports only the API router's type from functions/.",
    });
  }
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '*/generated/*.js',
    '**/.expo',
    '.ci/cache',
    'dev/.state',
    'dev/public',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      // The compiler checks these, and faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-empty': 'error',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  { files: TEST_FILES, rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...APP_LAYERS.map((layer, index) => restrictImports(layer, [...APP_LAYERS.slice(0, index), 'dev'])),
  restrictImports('functions', [...APP_LAYERS.slice(0, -1), 'dev']),
]);
