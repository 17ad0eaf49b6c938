import { http, HttpResponse } from 'msw';
import { Platform } from 'react-native';

import { FALLBACK_CHANNEL_ID } from '../../src/services/device/notificationChannels';
import { notifications } from '../../src/services/device/notifications';
import { server } from '../support/api';
import { registerExpoModule } from '../support/nativeModules';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'project-1' } } } }));

// The library's values of Android's importance levels.
const IMPORTANCE_NONE = 2;
const IMPORTANCE_HIGH = 6;
const CATEGORIES = [{ id: 'orders', name: 'Orders', description: 'New orders' }];
const PUSH_DATA = { alertId: 'alert-1' };
const PUSH_CONTENT = Platform.select({
  ios: { data: PUSH_DATA },
  android: { dataString: JSON.stringify(PUSH_DATA) },
});
const TAP_RESPONSE = { notification: { request: { identifier: 'push-1', content: PUSH_CONTENT } } };

const channels = new Map();
let isRegistered = false;
let registrationInfo = null;

const permissionsModule = registerExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(),
});
const emitterModule = registerExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: () => {},
});
const handlerModule = registerExpoModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(),
});
const tokenModule = registerExpoModule('ExpoPushTokenManager', {
  async getDevicePushTokenAsync() {
    isRegistered = true;
    return 'device-token';
  },
  async unregisterForNotificationsAsync() {
    if (Platform.OS === 'android') {
      throw new Error('Unregistering for notifications failed: SERVICE_NOT_AVAILABLE');
    }
    isRegistered = false;
  },
});
registerExpoModule('ExpoNotificationChannelManager', {
  getNotificationChannelsAsync: async () => [...channels.values()],
  setNotificationChannelAsync: async (id, channel) => channels.set(id, { ...channel, id }),
  deleteNotificationChannelAsync: async (id) => channels.delete(id),
});
registerExpoModule('ExpoNotificationChannelGroupManager');
registerExpoModule('ExpoTopicSubscriptionModule');
registerExpoModule('NotificationsServerRegistrationModule', {
  getInstallationIdAsync: async () => 'installation-1',
  getRegistrationInfoAsync: async () => registrationInfo,
  async setRegistrationInfoAsync(value) {
    registrationInfo = value;
  },
});

async function registerPhone() {
  await notifications.createChannels(CATEGORIES);
  return notifications.getPushToken();
}

/** The platform's rule for showing a push of the category "orders". */
function isPushShown() {
  if (Platform.OS === 'ios') {
    return isRegistered;
  }
  const channel = channels.get('orders') ?? channels.get(FALLBACK_CHANNEL_ID);
  return channel?.importance !== IMPORTANCE_NONE;
}

async function launchFromPush(listener) {
  emitterModule.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  notifications.subscribeToTaps(listener);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  // The library logs that it does not register by itself.
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  channels.clear();
  server.use(
    http.post('https://exp.host/--/api/v2/push/getExpoPushToken', async ({ request }) => {
      const { projectId, deviceToken } = await request.json();
      return HttpResponse.json({ data: { expoPushToken: `Expo[${projectId}/${deviceToken}]` } });
    }),
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the permission %j is %s', async (response, expectedPermission) => {
  permissionsModule.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('only Android gets channels, which pop up and vibrate', async () => {
  await notifications.createChannels(CATEGORIES);

  const androidChannel = { ...CATEGORIES[0], importance: IMPORTANCE_HIGH, enableVibrate: true };
  expect([...channels.values()]).toEqual(Platform.select({ ios: [], android: [androidChannel] }));
});

test('a push that arrives in the foreground is shown', async () => {
  notifications.enableForegroundDisplay();

  handlerModule.emit('onHandleNotification', { id: 'push-1', ...TAP_RESPONSE });
  await jest.advanceTimersByTimeAsync(0);

  expect(handlerModule.handleNotificationAsync.mock.calls).toMatchObject([
    ['push-1', { shouldShowBanner: true }],
  ]);
});

describe('the token', () => {
  test("is Expo's token for the project and the device", async () => {
    expect(await registerPhone()).toBe('Expo[project-1/device-token]');
  });

  test('is not requested by the library itself at later launches', async () => {
    await registerPhone();

    expect(registrationInfo).toBeNull();
  });

  test('is reported as changed only if it differs from the previous one', () => {
    const listener = jest.fn();
    notifications.subscribeToTokenChanges(listener);

    for (const devicePushToken of ['first', 'first', 'second']) {
      tokenModule.emit('onDevicePushToken', { devicePushToken });
    }

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('suspendDelivery', () => {
  beforeEach(async () => {
    await registerPhone();
    await notifications.suspendDelivery();
  });

  test('hides pushes without a connection', () => {
    expect(isPushShown()).toBe(false);
  });

  test('is undone by the next registration', async () => {
    await registerPhone();

    expect(isPushShown()).toBe(true);
  });
});

describe('a tap', () => {
  test("delivers the push's data while the app runs", () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);

    emitterModule.emit('onDidReceiveNotificationResponse', TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  });

  test('that launches the app and is also emitted is delivered once', async () => {
    const listener = jest.fn();
    await launchFromPush(listener);

    emitterModule.emit('onDidReceiveNotificationResponse', TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  });

  test('that launched the app is not delivered again at the next launch', async () => {
    const listener = jest.fn();
    await launchFromPush(listener);

    await launchFromPush(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
