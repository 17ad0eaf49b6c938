import { useTranslation } from 'react-i18next';

import {
  api,
  useCreateBlacklistEntryMutation,
  useUpdateContactMutation,
} from '../../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../../api/pagination';
import { useSnackbar } from '../../../components';
import { useOptimisticMutation, usePagedList } from '../../../hooks';
import { removeItem } from '../../../services/cache/pages';
import { getEntryName } from '../labels';

const entryPages = injectPagedEndpoint('listBlacklistEntries');

export function useBlacklist() {
  const { t } = useTranslation('blacklist');
  const { showSnackbar, showError } = useSnackbar();
  const list = usePagedList(entryPages);
  const [createEntry] = useCreateBlacklistEntryMutation();
  const [updateContact] = useUpdateContactMutation();
  const deleteEntry = useOptimisticMutation(api.endpoints.deleteBlacklistEntry);

  function restoreEntry({ contactId, channelKind, identifier }) {
    const request = contactId
      ? updateContact({ contactId, body: { blocked: true } })
      : createEntry({ body: { channelKind, identifier } });
    request.unwrap().catch(showError);
  }

  function removeEntry(entry) {
    deleteEntry(
      { entryId: entry.id },
      {
        cacheUpdate: api.util.updateQueryData(entryPages.name, {}, ({ pages }) =>
          removeItem(pages, entry.id),
        ),
        onSuccess: () =>
          showSnackbar(t('removed', { name: getEntryName(entry) }), {
            onUndo: () => restoreEntry(entry),
          }),
      },
    );
  }

  return { list, removeEntry };
}
