import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useConfirm, useSnackbar } from '../../../components';
import { changeConversation, setContactBlocked } from '../../../services/cache/conversations';
import { getContactName } from '../../../utils/labels';

/** Returns the owner's actions on a conversation. Each is optimistic and reports its result. */
export function useConversationActions() {
  const { t } = useTranslation('inbox');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { showSnackbar, showError } = useSnackbar();

  return useMemo(() => {
    async function submitChange(thunk, successMessage, snackbarOptions) {
      try {
        await dispatch(thunk);
      } catch (error) {
        showError(error, { onRetry: () => submitChange(thunk, successMessage, snackbarOptions) });
        return;
      }
      if (successMessage) {
        showSnackbar(successMessage, snackbarOptions);
      }
    }

    function setMode(conversation, mode) {
      return submitChange(changeConversation(conversation, { mode }));
    }

    return {
      setMode,
      toggleUnread: (conversation) =>
        submitChange(changeConversation(conversation, { unread: !conversation.unread })),
      clearAttention: (conversation) =>
        submitChange(
          changeConversation(conversation, { needsAttention: false }),
          t('actions.markedDone'),
        ),
      toggleMode(conversation) {
        const isTakeover = conversation.mode === 'bot';
        return submitChange(
          changeConversation(conversation, { mode: isTakeover ? 'human' : 'bot' }),
          t(isTakeover ? 'actions.tookOver' : 'actions.botResumed'),
          { onUndo: () => setMode(conversation, conversation.mode) },
        );
      },
      async toggleBlocked(conversation) {
        const blocked = !conversation.contact.blocked;
        const textKey = blocked ? 'block' : 'unblock';
        const name = getContactName(conversation);
        const isConfirmed = await confirm({
          title: t(`${textKey}.title`, { name }),
          message: t(`${textKey}.message`),
          confirmLabel: t(`${textKey}.confirm`),
          isDestructive: blocked,
        });
        if (isConfirmed) {
          const successMessage = t(`${textKey}.result`, { name });
          await submitChange(setContactBlocked(conversation, blocked), successMessage);
        }
      },
    };
  }, [confirm, dispatch, showError, showSnackbar, t]);
}
