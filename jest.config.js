const ES_MODULE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@open-draft',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'rettime',
  'standard-navigation',
  'until-async',
];

// Reading a global in Jest's VM context is slow, so modules receive these as local variables.
// A name that a module declares at its top level, as react-native-svg does Symbol, cannot be listed.
const INJECTED_GLOBALS = ['Array', 'Error', 'Map', 'Math', 'Object', 'Reflect', 'Set', 'String'];

// The directories in test/ that cover platform-specific code. The others run only on the iOS preset.
const ANDROID_TEST_DIRECTORIES = ['android', 'chat', 'components', 'navigation', 'services'];

function createBabelOptions(platform) {
  return {
    babelrc: false,
    configFile: false,
    // As in Metro. Without `engine`, Babel compiles for an older engine, to slower code.
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    // Every test file evaluates its modules again, so it loads only the icons and parts it uses.
    // Worklets are mocked, so compiling them would only cost time.
    presets: [['babel-preset-expo', { lazyImports: true, reanimated: false, worklets: false }]],
    plugins: ['react-native-paper/babel'],
  };
}

function createAppProject(platform, directoryPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`<rootDir>/test/${directoryPattern}/**/*.test.js`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      './test/support/mockNativeModules.js',
      './test/support/removeMissingIntlApis.js',
    ],
    setupFilesAfterEnv: ['./test/support/setup.js'],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transform: {
      '\\.[jt]sx?$': ['babel-jest', createBabelOptions(platform)],
      '\\.mjs$': ['babel-jest', createBabelOptions(platform)],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES.join('|')}))`,
    ],
  };
}

module.exports = {
  // With an empty cache, the first test also pays for compiling every lazily required module.
  testTimeout: 180_000,
  // By default Jest leaves one core unused, which is half of a two-core CI machine.
  maxWorkers: '100%',
  projects: [
    createAppProject('ios', '!(android|config)'),
    createAppProject('android', `{${ANDROID_TEST_DIRECTORIES}}`),
    { displayName: 'config', roots: ['<rootDir>/test/config'], transform: {} },
    {
      displayName: 'widget',
      testEnvironment: 'jsdom',
      modulePathIgnorePatterns: ['<rootDir>/server/'],
      testMatch: ['<rootDir>/widget/**/*.test.js'],
    },
  ],
};
