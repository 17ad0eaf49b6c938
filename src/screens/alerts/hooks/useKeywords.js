import { useTranslation } from 'react-i18next';

import {
  api,
  useCreateAlertKeywordMutation,
  useListAlertKeywordsQuery,
} from '../../../api/generated/endpoints';
import { useSnackbar } from '../../../components';
import { useOptimisticMutation } from '../../../hooks';
import { removeItem } from '../../../services/cache/pages';
import { playSuccessHaptic } from '../../../services/device/haptics';
import { useNotificationPermission } from './useNotificationPermission';

export function useKeywords() {
  const { t } = useTranslation('alerts');
  const { showSnackbar, showError } = useSnackbar();
  const { data, error, refetch } = useListAlertKeywordsQuery({});
  const [createKeyword] = useCreateAlertKeywordMutation();
  const deleteKeyword = useOptimisticMutation(api.endpoints.deleteAlertKeyword);
  const { permission, requestPermission } = useNotificationPermission();
  const keywords = data?.items;

  /** Throws the server's refusal. */
  async function addKeyword(word) {
    const keyword = await createKeyword({ body: { word } }).unwrap();
    if (keywords?.some(({ id }) => id === keyword.id)) {
      showSnackbar(t('keywords.duplicate', { word: keyword.word }));
      return;
    }
    playSuccessHaptic();
    // The owner has just asked to be alerted, so the system prompt needs no explanation.
    if (permission === 'askable') {
      requestPermission();
    }
  }

  function removeKeyword(word) {
    const { id } = keywords.find((keyword) => keyword.word === word);
    deleteKeyword(
      { keywordId: id },
      {
        cacheUpdate: api.util.updateQueryData('listAlertKeywords', {}, (page) =>
          removeItem([page], id),
        ),
        onSuccess: () =>
          showSnackbar(t('keywords.removed', { word }), {
            onUndo: () => createKeyword({ body: { word } }).unwrap().catch(showError),
          }),
      },
    );
  }

  return { keywords, error, refetch, addKeyword, removeKeyword };
}
