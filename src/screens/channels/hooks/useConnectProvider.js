import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isTemporaryError } from '../../../api/errors';
import { useSnackbar } from '../../../components';
import { useStartConnection } from './useStartConnection';

/** The Connect action: opens the authorization, or first the provider's form or instructions. */
export function useConnectProvider(provider) {
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const startConnection = useStartConnection();
  const [isConnecting, setIsConnecting] = useState(false);
  const isWebsite = provider.kind === 'website';
  const needsConnectScreen =
    isWebsite ||
    !provider.isConfigured ||
    provider.authorizesInProviderApp ||
    provider.connectionFields.length > 0;

  /** @param {object} [channel] The channel to reconnect. */
  function openConnectScreen(channel) {
    if (isWebsite) {
      navigation.navigate('BubbleDomain', channel && { allowedDomain: channel.allowedDomain });
    } else {
      navigation.navigate('ConnectProvider', { providerId: provider.provider }, { pop: true });
    }
  }

  async function connectProvider(channel) {
    if (needsConnectScreen) {
      openConnectScreen(channel);
      return;
    }
    setIsConnecting(true);
    try {
      await startConnection(provider);
    } catch (error) {
      showError(error, { onRetry: isTemporaryError(error) ? connectProvider : undefined });
    } finally {
      setIsConnecting(false);
    }
  }

  return { connectProvider, openConnectScreen, isConnecting };
}
