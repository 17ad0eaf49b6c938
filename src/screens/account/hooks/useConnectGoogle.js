import { useNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError, isTemporaryError } from '../../../api/errors';
import { useStartGoogleConnectionMutation } from '../../../api/generated/endpoints';
import { useSnackbar } from '../../../components';
import { openAuthorizationSession } from '../../../services/device/authorizationSession';
import { GOOGLE_RETURN_PATH } from '../googleReturnPath';

/** @param {'spreadsheet' | 'calendar'} feature */
export function useConnectGoogle(feature) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { showError, showSnackbar } = useSnackbar();
  const [startConnection] = useStartGoogleConnectionMutation();
  const [isConnecting, setIsConnecting] = useState(false);

  async function authorizeFeature() {
    const returnUrl = createURL(`${GOOGLE_RETURN_PATH}/${feature}`);
    const body = { features: [feature], returnUrl };
    const { authorizationUrl } = await startConnection({ body }).unwrap();
    // The owner may have left while the request was in flight.
    if (!navigation.isFocused()) {
      return;
    }
    const result = await openAuthorizationSession(authorizationUrl, returnUrl);
    if (result) {
      navigation.navigate('GoogleResult', { ...result, feature });
    }
  }

  async function connectGoogle() {
    setIsConnecting(true);
    try {
      await authorizeFeature();
    } catch (error) {
      if (isApiError(error)) {
        showError(error, { onRetry: isTemporaryError(error) ? connectGoogle : undefined });
      } else {
        console.warn(`Opening the authorization URL for ${feature} failed.`, error);
        showSnackbar(t('google.openFailed'));
      }
    } finally {
      setIsConnecting(false);
    }
  }

  return { connectGoogle, isConnecting };
}
