const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const INTL_APIS_MISSING_FROM_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

const DEV_IMPORT_PATTERN = {
  regex: '^(\\.+/)+(dev|test|e2e)/|^shopbell-dev',
  message: 'Production code must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/dist-web/',
    'coverage/',
    'playwright-report/',
    'server/.venv/',
    'server/shopbell/static/widget/',
    'server/var/',
    'src/api/generated/',
    'test-results/',
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use useConfirm or useSnackbar, which follow the theme.',
            },
            ...['lucide-react-native', 'lucide-react-native/icons'].map((name) => ({
              name,
              message: 'The barrel adds 2 MB to the bundle. Import from src/components/icons.js.',
            })),
          ],
          patterns: [DEV_IMPORT_PATTERN],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_FROM_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
      'react/jsx-no-literals': ['error', { allowedStrings: ['·', '×', '/'] }],
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Colour literals belong in src/theme.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Pass a stand-in from dev/index.js instead of branching on the browser.',
        },
      ],
    },
  },
  {
    files: ['server/dev/**/*.js', 'widget/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['widget/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT_PATTERN] }] },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
    // These rules guard Metro's inlining of environment variables, which Node code does not use.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/test/**', '**/*.test.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
