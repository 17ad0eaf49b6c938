import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateKnowledgeItemMutation } from '../../api/generated/endpoints';
import { EditorScreen } from '../../components';
import { useSaveAndClose } from '../../hooks';
import { CapacityNotice } from './components/CapacityNotice';
import { KnowledgeItemFields } from './components/KnowledgeItemFields';

export function NewKnowledgeItemScreen({ route }) {
  const { t } = useTranslation('training');
  const [createItem] = useCreateKnowledgeItemMutation();
  const form = useForm({
    defaultValues: { title: route.params?.title ?? '', body: '', channelKind: null },
  });
  const { submitForm } = useSaveAndClose(form, (body) => createItem({ body }), t('item.created'));

  return (
    <EditorScreen title={t('item.newTitle')} form={form} onSubmit={submitForm}>
      <CapacityNotice />
      <KnowledgeItemFields form={form} />
    </EditorScreen>
  );
}
