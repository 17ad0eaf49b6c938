import { useTranslation } from 'react-i18next';

import { getFieldConstraints, getFieldRules } from '../../api/fieldRules';
import { useGetContactQuery, useUpdateContactMutation } from '../../api/generated/endpoints';
import { EditorScreen, RecordLoader, TextField } from '../../components';
import { useRecordForm, useSaveAndClose } from '../../hooks';
import { getContactName } from '../../utils/labels';

function NotesForm({ contact }) {
  const { t } = useTranslation('contacts');
  const [updateContact] = useUpdateContactMutation();
  const form = useRecordForm({ notes: contact.notes });
  const { submitForm } = useSaveAndClose(form, (body) =>
    updateContact({ contactId: contact.id, body }),
  );

  return (
    <EditorScreen title={t('notes.title')} form={form} requiresChanges onSubmit={submitForm}>
      <TextField
        multiline
        autoFocus
        control={form.control}
        name="notes"
        rules={getFieldRules('updateContact', 'notes')}
        characterLimit={getFieldConstraints('updateContact', 'notes').maxLength}
        label={t('notes.label', { name: getContactName({ contact, channel: contact.channel }) })}
        placeholder={t('notes.placeholder')}
        hint={t('notes.hint')}
      />
    </EditorScreen>
  );
}

export function ContactNotesScreen({ route }) {
  const { t } = useTranslation('contacts');
  const query = useGetContactQuery({ contactId: route.params.contactId });

  return (
    <RecordLoader title={t('notes.title')} query={query} fieldHeights={[140]}>
      {(contact) => <NotesForm contact={contact} />}
    </RecordLoader>
  );
}
