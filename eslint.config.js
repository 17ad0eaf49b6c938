const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const missingHermesApis = require('./scripts/missing-hermes-apis');

const HERMES_MESSAGE = 'Hermes does not implement it on both platforms.';
// The browser globals that React Native or Expo also installs on a phone.
const PHONE_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'FormData',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'structuredClone',
];
const UNAVAILABLE_GLOBALS = new Set([
  ...Object.keys(globals.browser).filter((name) => !PHONE_GLOBALS.includes(name)),
  ...missingHermesApis.globals,
  'Buffer',
]);

const DEV_IMPORT_PATTERN = {
  regex: '^(\\.+/)+(dev|test|e2e)/|^shopbell-dev',
  message: 'Production code must not import development or test code.',
};

const RESTRICTED_SYNTAX = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
    message: 'Colour literals belong in src/theme.',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Pass a stand-in from dev/index.js instead of branching on the browser.',
  },
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!='Object'][property.name!='next']",
    message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
];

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
      'no-restricted-globals': [
        'error',
        ...[...UNAVAILABLE_GLOBALS].map((name) => ({ name, message: 'A phone does not have it.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(missingHermesApis.staticMembers).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
        ...missingHermesApis.methods.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'react/jsx-no-literals': ['error', { allowedStrings: ['·', '×', '/'] }],
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/screens/**/*.js'],
    ignores: ['src/screens/chat/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...RESTRICTED_SYNTAX,
        {
          selector: "ImportSpecifier[imported.name='Platform']",
          message: "This area's tests run only on the iOS preset. See jest.config.js.",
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
