import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useDismissUnansweredQuestionMutation } from '../../../api/generated/endpoints';
import { useConfirm, useSnackbar } from '../../../components';

function removeCachedQuestion(groupId) {
  return api.util.updateQueryData('listUnansweredQuestionsPages', {}, ({ pages }) => {
    for (const page of pages) {
      page.items = page.items.filter(({ id }) => id !== groupId);
    }
  });
}

/** Returns a function that asks for confirmation, then dismisses a question optimistically. */
export function useDismissQuestion() {
  const { t } = useTranslation('bot');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { showSnackbar, showError } = useSnackbar();
  const [requestDismissal] = useDismissUnansweredQuestionMutation();

  async function dismissQuestion(groupId) {
    const patch = dispatch(removeCachedQuestion(groupId));
    const { error } = await requestDismissal({ groupId });
    if (error) {
      patch.undo();
      showError(error, { onRetry: () => dismissQuestion(groupId) });
    } else {
      showSnackbar(t('unanswered.dismissed'));
    }
  }

  return async function confirmDismissal(question) {
    const isConfirmed = await confirm({
      title: t('unanswered.dismissTitle'),
      message: t('unanswered.dismissMessage'),
      confirmLabel: t('unanswered.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismissQuestion(question.id);
    }
  };
}
