import { useTranslation } from 'react-i18next';

import {
  useDeleteWebsiteCrawlMutation,
  useRefreshWebsiteCrawlMutation,
} from '../../../api/generated/endpoints';
import { useConfirm, useSnackbar } from '../../../components';

export function useWebsiteActions() {
  const { t } = useTranslation('training');
  const confirm = useConfirm();
  const { showSnackbar, showError } = useSnackbar();
  const [requestRefresh, { isLoading: isRefreshing }] = useRefreshWebsiteCrawlMutation();
  const [requestRemoval, { isLoading: isRemoving }] = useDeleteWebsiteCrawlMutation();

  async function refreshWebsite() {
    const { error } = await requestRefresh();
    if (error) {
      showError(error, { onRetry: refreshWebsite });
    }
  }

  async function removeWebsite() {
    const { error } = await requestRemoval();
    if (error) {
      showError(error, { onRetry: removeWebsite });
    } else {
      showSnackbar(t('website.removed'));
    }
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('website.removeTitle'),
      message: t('website.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeWebsite();
    }
  }

  return { refreshWebsite, confirmRemoval, isRequestPending: isRefreshing || isRemoving };
}
