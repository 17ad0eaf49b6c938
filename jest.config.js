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

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/mockNativeModules.js'],
    setupFilesAfterEnv: ['./test/support/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES.join('|')}))`,
    ],
  };
}

module.exports = {
  // The first test of a file also pays for loading React Native's lazily required modules.
  testTimeout: 60_000,
  projects: [
    createAppProject('ios'),
    createAppProject('android'),
    {
      displayName: 'widget',
      testEnvironment: 'jsdom',
      modulePathIgnorePatterns: ['<rootDir>/server/'],
      testMatch: ['<rootDir>/widget/**/*.test.js'],
    },
  ],
};
