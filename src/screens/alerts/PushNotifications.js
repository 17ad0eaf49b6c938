import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useGetBusinessQuery, useMarkAlertsSeenMutation } from '../../api/generated/endpoints';
import { useIsInForeground } from '../../hooks';
import { useServices } from '../../services/ServicesContext';
import { usePushRegistration } from './hooks/usePushRegistration';
import { useUnseenAlertCount } from './hooks/useUnseenAlertCount';
import { openAlertTarget } from './openAlertTarget';

function usePushTaps(notifications) {
  const navigation = useNavigation();
  const businessId = useGetBusinessQuery().data?.id;
  const [markAlertsSeen] = useMarkAlertsSeenMutation();

  useEffect(() => {
    if (!businessId) {
      return undefined;
    }
    return notifications.subscribeToTaps((push) => {
      // A push for an account that was signed in earlier can still be on the lock screen.
      if (push?.businessId === businessId) {
        openAlertTarget(navigation, push.target);
        markAlertsSeen({ body: { ids: [push.alertId] } });
      }
    });
  }, [businessId, markAlertsSeen, navigation, notifications]);
}

function useIconBadge(notifications) {
  const unseenCount = useUnseenAlertCount();
  // Pushes change the badge in the background, even if the count is the same on return.
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (unseenCount !== undefined && isInForeground) {
      notifications.setBadgeCount(unseenCount);
    }
  }, [isInForeground, notifications, unseenCount]);
}

/** Mounted once, for as long as the owner is signed in. */
export function PushNotifications() {
  const { notifications } = useServices();
  usePushRegistration();
  usePushTaps(notifications);
  useIconBadge(notifications);
  useEffect(() => notifications.enableForegroundDisplay(), [notifications]);
  return null;
}
