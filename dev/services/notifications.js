import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const PERMISSION_KEY = 'shopbell.dev.notificationPermission';
const PUSH_TOKEN_KEY = 'shopbell.dev.pushToken';
const TAPPED_PUSH_KEY = 'shopbell.dev.tappedPush';

const doNothing = () => {};

async function getPushToken() {
  const token =
    (await AsyncStorage.getItem(PUSH_TOKEN_KEY)) ?? `ExponentPushToken[${randomUUID()}]`;
  await AsyncStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

async function deliverLaunchTap(listener) {
  const pushData = JSON.parse(await AsyncStorage.getItem(TAPPED_PUSH_KEY));
  if (pushData) {
    await AsyncStorage.removeItem(TAPPED_PUSH_KEY);
    listener(pushData);
  }
}

/**
 * Stands in for expo-notifications. Pushes to its token appear in the provider simulator's console.
 * Set PERMISSION_KEY to 'askable' or 'denied' to see those states, and TAPPED_PUSH_KEY to a push's
 * `data` to launch the app from it.
 */
export const simulatedNotifications = {
  getPermission: async () => (await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'granted',
  requestPermission: () => AsyncStorage.setItem(PERMISSION_KEY, 'granted'),
  createChannels: doNothing,
  getPushToken,
  subscribeToTokenChanges: () => doNothing,
  subscribeToTaps(listener) {
    deliverLaunchTap(listener);
    return doNothing;
  },
  enableForegroundDisplay: () => doNothing,
  setBadgeCount: doNothing,
  dismissAll: doNothing,
  suspendDelivery: doNothing,
};
