const { version } = require('./package.json');

const APPLICATION_ID = 'app.shopbell';
const ACCENT_COLOR = '#17CBE8';
const PAGE_COLOR = '#020406';
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

function listGoogleSignInPlugins() {
  if (!googleIosClientId) {
    return [];
  }
  // Google's URL scheme is the iOS client id with its dot-separated parts reversed.
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

module.exports = {
  name: 'Shopbell',
  slug: 'shopbell',
  scheme: 'shopbell',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSPhotoLibraryUsageDescription:
        'Shopbell uses the photos and videos you choose to send to customers or to train your bot.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // AsyncStorage holds the bearer token, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-asset',
    [
      'expo-contacts',
      {
        contactsPermission:
          'Shopbell sends your contacts’ phone numbers, never their names, to its server so that your bot can skip family and friends.',
      },
    ],
    'expo-image',
    // The interface is English, so it must not be mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
    ...listGoogleSignInPlugins(),
  ],
};
