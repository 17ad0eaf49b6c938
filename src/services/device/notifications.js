import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { blockAllChannels, createCategoryChannels } from './notificationChannels';

const EXPO_API_URL = 'https://exp.host/--/api/v2/';
const LAUNCH_TAP_STORAGE_KEY = 'shopbell.launchNotificationId';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** @returns {Promise<'granted' | 'askable' | 'denied'>} Only Settings can change 'denied'. */
async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    return 'granted';
  }
  // Android 13 reports the status 'denied' before the first prompt, and also when the permission
  // is granted but notifications are switched off.
  return canAskAgain && !granted ? 'askable' : 'denied';
}

async function createChannels(categories) {
  if (Platform.OS === 'android') {
    await createCategoryChannels(categories);
  }
}

/** Contacts Expo's server, so it rejects without a connection. */
async function getPushToken() {
  // Without an explicit baseUrl, the library registers for pushes by itself at every later launch,
  // which would undo suspendDelivery on iOS.
  const { data } = await Notifications.getExpoPushTokenAsync({ baseUrl: EXPO_API_URL });
  return data;
}

function subscribeToTokenChanges(listener) {
  let previousToken;
  // Every token request emits this event too, so an unfiltered listener that requests one loops.
  const subscription = Notifications.addPushTokenListener(({ data: deviceToken }) => {
    if (deviceToken !== previousToken) {
      previousToken = deviceToken;
      listener();
    }
  });
  return () => subscription.remove();
}

/** Calls `listener` with the `data` of each tapped push, starting with one that launched the app. */
function subscribeToTaps(listener) {
  const handledIds = new Set();

  function handleResponse({ notification: { request } }) {
    Notifications.clearLastNotificationResponse();
    if (!handledIds.has(request.identifier)) {
      handledIds.add(request.identifier);
      listener(request.content.data);
    }
  }

  async function handleLaunchResponse(response) {
    const { identifier } = response.notification.request;
    // Android repeats the launching response when it recreates the app from the recent apps list.
    if (identifier !== (await AsyncStorage.getItem(LAUNCH_TAP_STORAGE_KEY))) {
      handleResponse(response);
      await AsyncStorage.setItem(LAUNCH_TAP_STORAGE_KEY, identifier);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleLaunchResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** Shows pushes that arrive while the app is open, until the returned function is called. */
function enableForegroundDisplay() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return () => Notifications.setNotificationHandler(null);
}

async function dismissAll() {
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.setBadgeCountAsync(0);
}

/** Stops pushes without a connection, until the next createChannels and getPushToken. */
function suspendDelivery() {
  // On Android, unregistering is a request to Firebase.
  return Platform.OS === 'android'
    ? blockAllChannels()
    : Notifications.unregisterForNotificationsAsync();
}

export const notifications = {
  getPermission,
  requestPermission: () => Notifications.requestPermissionsAsync(),
  createChannels,
  getPushToken,
  subscribeToTokenChanges,
  subscribeToTaps,
  enableForegroundDisplay,
  setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),
  dismissAll,
  suspendDelivery,
};
