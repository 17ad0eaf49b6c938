// Replaces the libraries that need a native runtime or real layout.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./fakes/netInfo'));
jest.mock('@gorhom/bottom-sheet', () => require('./fakes/bottomSheet'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-svg', () => require('./fakes/svg'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.config'), executionEnvironment: 'bare' },
}));
jest.mock('expo-audio', () => require('./fakes/audio'));
jest.mock('expo-video', () => {
  const player = {
    status: 'readyToPlay',
    play: () => {},
    pause: jest.fn(),
    addListener: () => ({ remove: () => {} }),
  };
  return { useVideoPlayer: jest.fn(() => player), VideoView: require('react-native').View };
});
jest.mock('react-native-zoom-toolkit', () => ({
  ResumableZoom: require('react-native').View,
  fitContainer: (_aspectRatio, size) => size,
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: async () => {},
}));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageCode: 'en', currencyCode: 'EUR' }]);
  const getCalendars = jest.fn(() => [
    { timeZone: 'Europe/Madrid', uses24hourClock: true, firstWeekday: 2 },
  ]);
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));
