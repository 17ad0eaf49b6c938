import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { BellIcon, BellOffIcon } from '../../../components/icons';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

const DISMISSAL_STORAGE_KEY = 'shopbell.dismissedNotificationPermission';

/** Offers the system prompt or, once that can no longer be shown, the phone's settings. */
export function PermissionBanner(bannerProps) {
  const { t } = useTranslation('alerts');
  const { permission, requestPermission } = useNotificationPermission();
  const isDenied = permission === 'denied';

  if (!permission || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone={isDenied ? 'warning' : 'accent'}
      icon={isDenied ? BellOffIcon : BellIcon}
      message={t(`permission.${permission}`)}
      actionLabel={t(`permission.${permission}Action`)}
      onAction={isDenied ? openSettings : requestPermission}
      {...bannerProps}
    />
  );
}

/** Once dismissed, it stays hidden until the permission changes. */
export function DismissiblePermissionBanner({ style }) {
  const { permission } = useNotificationPermission();
  // Undefined until it has been read, and null if the banner was never dismissed.
  const [dismissedPermission, setDismissedPermission] = useState();

  useEffect(() => {
    AsyncStorage.getItem(DISMISSAL_STORAGE_KEY).then(setDismissedPermission);
  }, []);

  function dismissBanner() {
    setDismissedPermission(permission);
    AsyncStorage.setItem(DISMISSAL_STORAGE_KEY, permission);
  }

  if (dismissedPermission === undefined || dismissedPermission === permission) {
    return null;
  }
  return <PermissionBanner onDismiss={dismissBanner} style={style} />;
}
