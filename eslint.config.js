const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const security = require('eslint-plugin-security');
const globals = require('globals');
const layerZones = require('./scripts/layerZones');

const TESTS = ['**/__tests__/**', 'src/test-utils/**', 'src/mocks/**', 'e2e/**'];
const WORDY_PROPS = ['aria-label', 'accessibilityHint', 'label', 'title', 'detail', 'placeholder'];
const TOOLING = ['*.js', 'scripts/**', 'bench/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '.build', '**/.expo']),
  expo,
  security.configs.recommended,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    // It flags every lookup table; ours are indexed by union types that tsc checks.
    rules: { 'security/detect-object-injection': 'off' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['StyleSheet'], message: 'Use className.' },
        { name: 'react-native', importNames: ['Pressable'], message: 'Use Touchable.' },
      ],
    },
  },
  {
    // Every word that is shown or spoken comes from the message tables.
    files: ['src/**'],
    ignores: [...TESTS, 'src/shared/i18n/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: WORDY_PROPS },
          'should-validate-template': true,
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          `Property[key.name=/^(${WORDY_PROPS.join('|')})$/]`,
          'CallExpression[callee.name="announce"]',
        ].flatMap((holder) => [
          { selector: `${holder} > Literal[value=/[A-Z]/]`, message: 'Use a message.' },
          {
            selector: `${holder} > TemplateLiteral > [value.raw=/[a-z]/]`,
            message: 'Use a message.',
          },
        ]),
      ],
    },
  },
  {
    files: [...TESTS, ...TOOLING],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // These files build paths and patterns from the project's own names, never from users' input.
    rules: {
      'security/detect-non-literal-fs-filename': 'off',
      'security/detect-non-literal-regexp': 'off',
    },
  },
]);
