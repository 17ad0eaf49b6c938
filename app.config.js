const { version } = require('./package.json');

const APPLICATION_ID = 'app.shopbell';
const ACCENT_COLOR = '#17CBE8';
const PAGE_COLOR = '#020406';
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// The app never opens the camera or the microphone. Its photo picker and audio player link those
// APIs, and App Store Connect rejects a build that links one without a purpose string.
const IOS_PURPOSE_STRINGS = {
  en: {
    NSContactsUsageDescription:
      'Shopbell sends your contacts’ phone numbers, never their names, to its server so that your bot can skip family and friends.',
    NSPhotoLibraryUsageDescription:
      'Shopbell uses the photos and videos you choose to send to customers or to train your bot.',
    NSCameraUsageDescription:
      'Shopbell lets you choose photos that you have already taken. It doesn’t use the camera.',
    NSMicrophoneUsageDescription:
      'Shopbell plays your customers’ voice notes. It doesn’t record sound.',
  },
  es: {
    NSContactsUsageDescription:
      'Shopbell envía a su servidor los números de tus contactos, nunca sus nombres, para que tu bot omita a familiares y amigos.',
    NSPhotoLibraryUsageDescription:
      'Shopbell usa las fotos y los videos que eliges para enviarlos a tus clientes o entrenar a tu bot.',
    NSCameraUsageDescription: 'Shopbell te permite elegir fotos que ya tienes. No usa la cámara.',
    NSMicrophoneUsageDescription:
      'Shopbell reproduce las notas de voz de tus clientes. No graba sonido.',
  },
};

// The reasons in the libraries' own manifests, which Apple can miss in a statically linked library.
const IOS_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

// What the app sends to the server. DeviceID is the push token.
const IOS_COLLECTED_DATA_TYPES = [
  'Contacts',
  'DeviceID',
  'EmailAddress',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'PhotosorVideos',
  'UserID',
];

function buildPrivacyManifest() {
  return {
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: Object.entries(IOS_API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: IOS_COLLECTED_DATA_TYPES.map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  };
}

function listGoogleSignInPlugins() {
  if (!googleIosClientId) {
    return [];
  }
  // Google's URL scheme is the iOS client id with its dot-separated parts reversed.
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

function validateApiUrl(apiUrl) {
  if (!/^https:\/\/[^\s/?#]+$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS origin without a path or final slash, got ${apiUrl}`,
    );
  }
}

if (process.env.EAS_BUILD === 'true') {
  validateApiUrl(process.env.EXPO_PUBLIC_API_URL);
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
  locales: { en: { ios: IOS_PURPOSE_STRINGS.en }, es: { ios: IOS_PURPOSE_STRINGS.es } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      ...IOS_PURPOSE_STRINGS.en,
    },
    privacyManifests: buildPrivacyManifest(),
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
    // Declared by Expo's template or by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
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
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-contacts',
    'expo-image',
    // Both languages run left to right, so a right-to-left phone must not mirror the layout.
    ['expo-localization', { supportsRTL: false, supportedLocales: ['en', 'es'] }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        // See src/services/device/notificationChannels.js.
        defaultChannel: 'expo_notifications_fallback_notification_channel',
      },
    ],
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
    ...listGoogleSignInPlugins(),
  ],
};
