import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated/endpoints';
import { useConfirm, useSnackbar } from '../../../components';
import { useOptimisticMutation } from '../../../hooks';
import { removeItem } from '../../../services/cache/pages';

function removeCachedQuestion(groupId) {
  return api.util.updateQueryData('listUnansweredQuestionsPages', {}, ({ pages }) =>
    removeItem(pages, groupId),
  );
}

/** Returns a function that asks for confirmation, then dismisses a question optimistically. */
export function useDismissQuestion() {
  const { t } = useTranslation('bot');
  const confirm = useConfirm();
  const { showSnackbar } = useSnackbar();
  const dismissQuestion = useOptimisticMutation(api.endpoints.dismissUnansweredQuestion);

  return async function confirmDismissal(question) {
    const isConfirmed = await confirm({
      title: t('unanswered.dismissTitle'),
      message: t('unanswered.dismissMessage'),
      confirmLabel: t('unanswered.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismissQuestion(
        { groupId: question.id },
        {
          cacheUpdate: removeCachedQuestion(question.id),
          onSuccess: () => showSnackbar(t('unanswered.dismissed')),
        },
      );
    }
  };
}
