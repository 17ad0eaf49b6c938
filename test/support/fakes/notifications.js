export const PUSH_TOKEN = 'ExponentPushToken[first]';

/** `permissionAfterPrompt` is the owner's answer, and `launchPush` the push that opened the app. */
export function createFakeNotifications({
  permission = 'granted',
  permissionAfterPrompt = 'granted',
  launchPush,
} = {}) {
  let currentPermission = permission;
  const unsubscribe = () => {};

  const notifications = {
    getPermission: async () => currentPermission,
    requestPermission: jest.fn(async () => {
      currentPermission = permissionAfterPrompt;
    }),
    createChannels: jest.fn(async () => {}),
    getPushToken: jest.fn(async () => PUSH_TOKEN),
    subscribeToTokenChanges(listener) {
      notifications.emitTokenChange = listener;
      return unsubscribe;
    },
    subscribeToTaps(listener) {
      notifications.emitTap = listener;
      if (launchPush) {
        listener(launchPush);
      }
      return unsubscribe;
    },
    enableForegroundDisplay: () => unsubscribe,
    setBadgeCount: jest.fn(),
    dismissAll: jest.fn(),
    suspendDelivery: jest.fn(),
  };
  return notifications;
}
