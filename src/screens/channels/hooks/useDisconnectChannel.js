import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useDisconnectChannelMutation } from '../../../api/generated/endpoints';
import { useConfirm, useSnackbar } from '../../../components';
import { upsertCachedChannel } from '../channelCache';
import { splitDisplayName } from '../splitDisplayName';

export function useDisconnectChannel(channel) {
  const { t } = useTranslation('channels');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showSnackbar, showError } = useSnackbar();
  const [requestDisconnection, { isLoading: isDisconnecting }] = useDisconnectChannelMutation();
  const name = t(`providers.${channel.provider}.name`);

  async function disconnectChannel() {
    const { data, error } = await requestDisconnection({ channelId: channel.id });
    if (error) {
      showError(error, { onRetry: disconnectChannel });
      return;
    }
    showSnackbar(t('detail.disconnected', { name }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    dispatch(upsertCachedChannel(data));
  }

  async function confirmDisconnection() {
    const isConfirmed = await confirm({
      title: t('detail.disconnectTitle', {
        account: splitDisplayName(channel.displayName).at(-1) || name,
      }),
      message: t(
        channel.kind === 'website' ? 'detail.disconnectWebsiteMessage' : 'detail.disconnectMessage',
      ),
      confirmLabel: t('detail.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await disconnectChannel();
    }
  }

  return { confirmDisconnection, isDisconnecting };
}
