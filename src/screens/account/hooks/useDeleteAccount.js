import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useDeleteAccountMutation } from '../../../api/generated/endpoints';
import { useConfirm, useSnackbar } from '../../../components';
import { sessionEnded } from '../../../redux/sessionSlice';
import { useServices } from '../../../services/ServicesContext';

// The server disconnects every provider and deletes every row before it responds.
const DELETION_TIMEOUT_MS = 120_000;

api.enhanceEndpoints({
  endpoints: { deleteAccount: { extraOptions: { timeoutMs: DELETION_TIMEOUT_MS } } },
});

/** `deleteAccount` asks for confirmation, re-authenticates, and rejects with the API's refusal. */
export function useDeleteAccount(account) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { showSnackbar } = useSnackbar();
  const { googleSignIn } = useServices();
  const [requestDeletion, { isLoading: isDeleting }] = useDeleteAccountMutation();

  async function requestGoogleCredentials() {
    try {
      const idToken = await googleSignIn.requestIdToken();
      return idToken ? { idToken } : null;
    } catch (error) {
      console.warn('googleSignIn.requestIdToken failed.', error);
      showSnackbar(t('deletion.googleFailed'));
      return null;
    }
  }

  async function deleteAccount({ password }) {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email: account.email }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const credentials = account.hasPassword ? { password } : await requestGoogleCredentials();
    if (!credentials) {
      return;
    }
    await requestDeletion({ body: credentials }).unwrap();
    dispatch(sessionEnded());
    showSnackbar(t('deletion.done'));
  }

  return { deleteAccount, isDeleting };
}
