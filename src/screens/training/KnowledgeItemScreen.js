import { useTranslation } from 'react-i18next';

import {
  useDeleteKnowledgeItemMutation,
  useGetKnowledgeItemQuery,
  useUpdateKnowledgeItemMutation,
} from '../../api/generated/endpoints';
import { Banner, DeleteButton, EditorScreen, RecordLoader, Row, RowGroup } from '../../components';
import { ExternalLinkIcon } from '../../components/icons';
import { useOpenLink, useRecordForm, useSaveAndClose } from '../../hooks';
import { KnowledgeItemFields } from './components/KnowledgeItemFields';
import { formatAddress } from './formatAddress';
import { KNOWLEDGE_SOURCES } from './knowledgeSources';

function KnowledgeItemForm({ item }) {
  const { t } = useTranslation('training');
  const openLink = useOpenLink();
  const [updateItem] = useUpdateKnowledgeItemMutation();
  const [deleteItem] = useDeleteKnowledgeItemMutation();
  const { id: itemId, title, body, channelKind } = item;
  const { keyPrefix } = KNOWLEDGE_SOURCES[item.source];
  const form = useRecordForm({ title, body, channelKind });
  const { submitForm, goBackWithoutPrompt } = useSaveAndClose(form, (values) =>
    updateItem({ itemId, body: values }),
  );

  return (
    <EditorScreen
      title={t(`${keyPrefix}.itemTitle`)}
      headerAction={
        <DeleteButton
          keyPrefix={keyPrefix}
          requestDeletion={() => deleteItem({ itemId })}
          onDeleted={goBackWithoutPrompt}
        />
      }
      form={form}
      requiresChanges
      onSubmit={submitForm}
    >
      {item.url && (
        <>
          <RowGroup>
            <Row
              role="link"
              icon={ExternalLinkIcon}
              title={t('item.openPage')}
              subtitle={formatAddress(item.url)}
              onPress={() => openLink(item.url)}
            />
          </RowGroup>
          <Banner tone="neutral" message={t('item.pageNotice')} />
        </>
      )}
      <KnowledgeItemFields form={form} />
    </EditorScreen>
  );
}

export function KnowledgeItemScreen({ route }) {
  const { t } = useTranslation('training');
  const query = useGetKnowledgeItemQuery({ itemId: route.params.knowledgeItemId });

  return (
    <RecordLoader
      title={t('entries.itemTitle')}
      query={query}
      fieldHeights={[52, 200, 52]}
      missingStateProps={{ title: t('item.missingTitle'), message: t('missingMessage') }}
    >
      {(item) => <KnowledgeItemForm item={item} />}
    </RecordLoader>
  );
}
