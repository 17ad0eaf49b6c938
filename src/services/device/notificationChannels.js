// Android's notification channels.
import * as Notifications from 'expo-notifications';

import { i18n } from '../../i18n';

/**
 * expo-notifications shows a push on this channel if the push's own does not exist. So does Firebase,
 * through `defaultChannel` in app.config.js.
 */
export const FALLBACK_CHANNEL_ID = 'expo_notifications_fallback_notification_channel';

/** @param {{ id: string, name: string, description: string }[]} categories */
export async function createCategoryChannels(categories) {
  const options = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true };
  await Promise.all(
    categories.map(({ id, name, description }) =>
      Notifications.setNotificationChannelAsync(id, { ...options, name, description }),
    ),
  );
}

/**
 * Leaves only a blocked fallback channel, which hides every push. An app cannot unblock a channel,
 * but it can create a deleted one again, and Android then restores the owner's settings for it.
 */
export async function blockAllChannels() {
  await Notifications.setNotificationChannelAsync(FALLBACK_CHANNEL_ID, {
    name: i18n.t('alerts:signedOutChannel'),
    importance: Notifications.AndroidImportance.NONE,
  });
  const channels = await Notifications.getNotificationChannelsAsync();
  await Promise.all(
    channels
      .filter(({ id }) => id !== FALLBACK_CHANNEL_ID)
      .map(({ id }) => Notifications.deleteNotificationChannelAsync(id)),
  );
}
