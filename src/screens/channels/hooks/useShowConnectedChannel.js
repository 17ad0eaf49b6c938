import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useSnackbar } from '../../../components';
import { playSuccessHaptic } from '../../../services/device/haptics';
import { upsertCachedChannel } from '../channelCache';

/** Returns a function that ends a connection flow: on the list, or on the channel's last steps. */
export function useShowConnectedChannel() {
  const { t } = useTranslation('channels');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();

  return function showConnectedChannel(channel) {
    const hasRemainingSteps =
      channel.status !== 'connected' || Boolean(channel.embedSnippet ?? channel.webhookUrl);
    dispatch(upsertCachedChannel(channel));
    playSuccessHaptic();
    if (!hasRemainingSteps) {
      showSnackbar(t('connect.connected', { name: t(`providers.${channel.provider}.name`) }));
    }
    // The owner may have left while the request was in flight.
    if (!navigation.isFocused()) {
      return;
    }
    navigation.popTo('Channels', undefined, { merge: true });
    if (hasRemainingSteps) {
      navigation.navigate('Channel', { channelId: channel.id });
    }
  };
}
