import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api } from '../../../api/generated/endpoints';
import { useConfirm, useSnackbar } from '../../../components';
import { storeComment } from '../../../services/cache/comments';
import { getNetworkName } from '../labels';

/** Returns the owner's actions on `comment`. Each shows its change at once and reverts on failure. */
export function useCommentActions(comment) {
  const { t } = useTranslation('comments');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { showError } = useSnackbar();

  async function submitChange(endpoint, body, optimisticChanges) {
    dispatch(storeComment({ ...comment, ...optimisticChanges }));
    const { data, error } = await dispatch(
      endpoint.initiate({ commentId: comment.id, body }, { track: false }),
    );
    dispatch(storeComment(data ?? comment));
    if (error) {
      showError(error, { onRetry: () => submitChange(endpoint, body, optimisticChanges) });
    }
  }

  return {
    clearAttention() {
      const changes = { needsAttention: false };
      return submitChange(api.endpoints.updateComment, changes, changes);
    },
    retryReply() {
      const changes = { status: 'pending', failureReason: null, needsAttention: false };
      return submitChange(api.endpoints.setCommentReply, { text: comment.unsentText }, changes);
    },
    /** No network can hide a business's own reply, so hiding deletes it. */
    async hideReply() {
      const isConfirmed = await confirm({
        title: t('delete.title'),
        message: t('delete.message', { network: getNetworkName(comment.channel) }),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        const changes = { status: 'pending', failureReason: null, unsentText: null };
        await submitChange(api.endpoints.hideCommentReply, undefined, changes);
      }
    },
  };
}
