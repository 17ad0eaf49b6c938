import * as Notifications from 'expo-notifications';

import { notifications } from '../../src/services/device/notifications';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const PUSH_DATA = { alertId: 'alert-1' };
const RESPONSE = {
  notification: { request: { identifier: 'push-1', content: { data: PUSH_DATA } } },
};

async function launchFromPush(listener) {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  notifications.subscribeToTaps(listener);
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the permission %j is %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('a repeated device token is not reported as a change', () => {
  const listener = jest.fn();
  notifications.subscribeToTokenChanges(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  ['first', 'first', 'second'].forEach((data) => emitToken({ data }));

  expect(listener).toHaveBeenCalledTimes(2);
});

test('a launching tap that is also emitted is delivered once', async () => {
  const listener = jest.fn();
  await launchFromPush(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

test('a launching tap is not delivered again at the next launch', async () => {
  const listener = jest.fn();
  await launchFromPush(listener);

  await launchFromPush(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
