import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../../api/errors';
import { useUpdateDeviceMutation } from '../../../api/generated/endpoints';
import { useIsOffline } from '../../../hooks';
import { useServices } from '../../../services/ServicesContext';
import { listCategories } from '../categories';
import { useNotificationPermission } from './useNotificationPermission';

const RETRY_DELAY_MS = 60_000;

/** Keeps the server's copy of this phone's push token current. It is null without permission. */
export function usePushRegistration() {
  const { resolvedLanguage: language } = useTranslation().i18n;
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const isOffline = useIsOffline();
  const [updateDevice] = useUpdateDeviceMutation();
  const [attemptCount, repeatRegistration] = useReducer((count) => count + 1, 0);

  useEffect(() => notifications.subscribeToTokenChanges(repeatRegistration), [notifications]);

  useEffect(() => {
    if (!permission || isOffline) {
      return undefined;
    }
    let isCancelled = false;
    let retryTimeoutId;

    async function registerDevice() {
      await notifications.createChannels(listCategories());
      const pushToken = permission === 'granted' ? await notifications.getPushToken() : null;
      if (!isCancelled) {
        await updateDevice({ body: { pushToken, language } }).unwrap();
      }
    }

    registerDevice().catch((error) => {
      if (isCancelled) {
        return;
      }
      if (!isApiError(error)) {
        console.warn('Requesting the push token failed.', error);
      }
      retryTimeoutId = setTimeout(repeatRegistration, RETRY_DELAY_MS);
    });

    return () => {
      isCancelled = true;
      clearTimeout(retryTimeoutId);
    };
  }, [attemptCount, isOffline, language, notifications, permission, updateDevice]);
}
