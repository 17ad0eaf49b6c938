import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useDisconnectGoogleMutation } from '../../../api/generated/endpoints';
import { useConfirm, useSnackbar } from '../../../components';

export function useDisconnectGoogle(feature) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { showError, showSnackbar } = useSnackbar();
  const [requestDisconnection, { isLoading: isDisconnecting }] = useDisconnectGoogleMutation();
  const name = t(`google.${feature}.name`);

  async function disconnectFeature() {
    const { error } = await requestDisconnection({ feature });
    if (error) {
      showError(error, { onRetry: disconnectFeature });
      return;
    }
    dispatch(
      api.util.updateQueryData('getGoogleStatus', undefined, (googleStatus) => {
        googleStatus[feature].status = 'disconnected';
      }),
    );
    showSnackbar(t('google.disconnectDone', { name }));
  }

  async function confirmDisconnection() {
    const isConfirmed = await confirm({
      title: t('google.disconnectTitle', { name }),
      message: t(`google.${feature}.disconnectMessage`),
      confirmLabel: t('google.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await disconnectFeature();
    }
  }

  return { confirmDisconnection, isDisconnecting };
}
