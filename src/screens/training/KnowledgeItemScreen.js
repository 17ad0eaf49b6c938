import { useIsFocused } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteKnowledgeItemMutation,
  useGetKnowledgeItemQuery,
  useUpdateKnowledgeItemMutation,
} from '../../api/generated/endpoints';
import {
  Banner,
  DeleteButton,
  FormFooter,
  Row,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import { ExternalLinkIcon } from '../../components/icons';
import { useOpenLink, useSaveAndClose } from '../../hooks';
import { KnowledgeItemFields } from './components/KnowledgeItemFields';
import { RecordFallbackScreen } from './components/RecordFallbackScreen';
import { formatAddress } from './formatAddress';
import { KNOWLEDGE_SOURCES } from './knowledgeSources';

function KnowledgeItemForm({ item }) {
  const { t } = useTranslation('training');
  const openLink = useOpenLink();
  const [updateItem] = useUpdateKnowledgeItemMutation();
  const [deleteItem] = useDeleteKnowledgeItemMutation();
  const { id: itemId, title, body, channelKind } = item;
  const { keyPrefix } = KNOWLEDGE_SOURCES[item.source];
  const form = useForm({
    values: { title, body, channelKind },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { submitForm, goBackWithoutPrompt } = useSaveAndClose(form, (values) =>
    updateItem({ itemId, body: values }),
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t(`${keyPrefix}.itemTitle`)}
          action={
            <DeleteButton
              keyPrefix={`training:${keyPrefix}`}
              requestDeletion={() => deleteItem({ itemId })}
              onDeleted={goBackWithoutPrompt}
            />
          }
        />
      }
      footer={
        <FormFooter
          control={form.control}
          disabled={!form.formState.isDirty}
          onSubmit={submitForm}
        />
      }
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
    </ScrollScreen>
  );
}

export function KnowledgeItemScreen({ route }) {
  const { t } = useTranslation('training');
  const query = useGetKnowledgeItemQuery({ itemId: route.params.knowledgeItemId });
  // The form stays while the screen slides away after its own Delete.
  const isMissing = useIsFocused() && query.error?.status === 404;

  if (query.currentData && !isMissing) {
    return <KnowledgeItemForm item={query.currentData} />;
  }
  return (
    <RecordFallbackScreen
      title={t('entries.itemTitle')}
      missingTitle={t('item.missingTitle')}
      fieldHeights={[52, 200, 52]}
      query={query}
    />
  );
}
