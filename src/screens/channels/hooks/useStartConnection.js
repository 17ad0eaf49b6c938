import { useNavigation } from '@react-navigation/native';
import { createURL, openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartConnectionMutation } from '../../../api/generated/endpoints';
import { useSnackbar } from '../../../components';
import { openAuthorizationSession } from '../../../services/device/authorizationSession';
import { CONNECTION_RETURN_PATH } from '../connectionReturnPath';
import { useCancelOnLeave } from './useCancelOnLeave';
import { useShowConnectedChannel } from './useShowConnectedChannel';

/**
 * Returns a function that verifies `fields` or opens the provider's authorization. It rejects with
 * the API error if the server refuses.
 */
export function useStartConnection() {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const [requestConnection] = useStartConnectionMutation();
  const showConnectedChannel = useShowConnectedChannel();
  // Not cancelled at the dismissal, because on Android the redirect can still follow it.
  const [dismissedConnectionId, setDismissedConnectionId] = useState(null);
  useCancelOnLeave(dismissedConnectionId);

  async function openAuthorization(provider, { id, authorizationUrl }, returnUrl) {
    if (provider.authorizesInProviderApp) {
      await openURL(authorizationUrl);
      return;
    }
    const redirectParams = await openAuthorizationSession(authorizationUrl, returnUrl);
    if (redirectParams) {
      navigation.navigate('ConnectionResult', redirectParams);
    } else {
      setDismissedConnectionId(id);
    }
  }

  return async function startConnection(provider, fields = {}) {
    const returnUrl = createURL(CONNECTION_RETURN_PATH);
    const body = { provider: provider.provider, fields, returnUrl };
    const connection = await requestConnection({ body }).unwrap();
    if (connection.channel) {
      showConnectedChannel(connection.channel);
    } else if (navigation.isFocused()) {
      await openAuthorization(provider, connection, returnUrl).catch((error) => {
        console.warn(`Opening the authorization URL of ${provider.provider} failed.`, error);
        showSnackbar(t('connect.openFailed', { name: t(`providers.${provider.provider}.name`) }));
      });
    }
  };
}
