// Asserts on the native configuration that Expo's config plugins produce for a store build.
const { execFileSync } = require('node:child_process');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { packages } = require('../../package-lock.json');
const { version } = require('../../package.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const STORE_ENVIRONMENT = {
  EAS_BUILD: 'true',
  EXPO_PUBLIC_API_URL: 'https://shopbell.example',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
};

const resolvePath = (...segments) => path.join(ROOT_DIRECTORY, ...segments);
const readText = (...segments) => readFileSync(resolvePath(...segments), 'utf8');
const findAll = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** Joins the file at `filePath` of every installed package that has one. */
function readLibraryFiles(filePath) {
  return Object.keys(packages)
    .filter((directory) => directory && existsSync(resolvePath(directory, filePath)))
    .map((directory) => readText(directory, filePath))
    .join('');
}

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...STORE_ENVIRONMENT, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  config = JSON.parse(output);
  ({ infoPlist } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

afterEach(() => jest.restoreAllMocks());

test.each([undefined, 'http://shopbell.example', 'https://shopbell.example/'])(
  'a store build fails if the API address is %p',
  (apiUrl) => {
    jest.replaceProperty(process, 'env', { ...STORE_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl });
    jest.resetModules();

    expect(() => require('../../app.config')).toThrow(
      'EXPO_PUBLIC_API_URL must be an HTTPS origin',
    );
  },
);

test('every icon is a PNG of 1024 by 1024 pixels', () => {
  const iconPaths = findAll(JSON.stringify(config), /"(\.\/assets\/[^"]+)"/g);

  const sizes = iconPaths.map((iconPath) => {
    const png = readFileSync(resolvePath(iconPath));
    return `${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`;
  });

  expect(new Set(sizes)).toEqual(new Set(['1024x1024']));
});

describe('iOS', () => {
  test('has the identifier and the version', () => {
    expect(config.ios.bundleIdentifier).toBe('app.shopbell');
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
  });

  test("opens the app's links and Google's redirect", () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

    expect(schemes).toEqual(
      expect.arrayContaining(['shopbell', 'com.googleusercontent.apps.123-abc']),
    );
  });

  test("has the app's own purpose strings, and no plugin's default", () => {
    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(entries)).toEqual(config.locales.en.ios);
  });

  test('has every purpose string in Spanish', () => {
    expect(Object.keys(config.locales.es.ios)).toEqual(Object.keys(config.locales.en.ios));
  });

  test('declares the languages of src/i18n', () => {
    const entries = readdirSync(resolvePath('src/i18n'), { withFileTypes: true });
    const languages = entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);

    expect(infoPlist.CFBundleLocalizations).toEqual(languages);
  });

  test('declares only exempt encryption', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('has no entitlement other than pushes', () => {
    expect(Object.keys(config._internal.modResults.ios.entitlements)).toEqual(['aps-environment']);
  });

  test("repeats the libraries' API reasons in the privacy manifest", () => {
    const libraryManifests = readLibraryFiles('ios/PrivacyInfo.xcprivacy');
    const libraryReasons = findAll(libraryManifests, /<string>(\w{4}\.\d)</g);

    const reasons = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );

    expect(libraryReasons).not.toEqual([]);
    expect(reasons).toEqual(expect.arrayContaining(libraryReasons));
  });
});

describe('Android', () => {
  const getName = (element) => element.$['android:name'];

  test('has the package name', () => {
    expect(config.android.package).toBe('app.shopbell');
  });

  test("opens the app's links", () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];

    expect(filters.flatMap(({ data = [] }) => data)).toEqual([
      { $: { 'android:scheme': 'shopbell' } },
    ]);
  });

  test("has only permissions that the app uses, the libraries' manifests included", () => {
    const elements = manifest['uses-permission'];
    const removedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const libraryManifests = readLibraryFiles('android/src/main/AndroidManifest.xml');
    const libraryNames = findAll(libraryManifests, /<uses-permission[^>]*?:name="([^"]+)"/g);

    const names = [...elements.map(getName), ...libraryNames]
      .filter((name) => !removedNames.includes(name))
      .map((name) => name.replace('android.permission.', ''));

    expect(new Set(names)).toEqual(
      new Set([
        'ACCESS_NETWORK_STATE',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'POST_NOTIFICATIONS',
        'READ_CONTACTS',
        'VIBRATE',
      ]),
    );
  });

  test('has backup turned off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("offers the app's languages in Settings", () => {
    expect(manifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config');
  });

  test.each([
    'src/services/device/notificationChannels.js',
    'node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/notifications/presentation/builders/BaseNotificationBuilder.kt',
  ])("has Firebase's default channel as the fallback channel in %s", (filePath) => {
    const defaultChannel = manifest.application[0]['meta-data'].find((element) =>
      getName(element).endsWith('default_notification_channel_id'),
    );

    expect(findAll(readText(filePath), /FALLBACK_CHANNEL_ID = ["'](\w+)/g)).toEqual([
      defaultChannel.$['android:value'],
    ]);
  });
});
