import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldConstraints, getFieldRules } from '../../api/fieldRules';
import { useGetContactQuery, useUpdateContactMutation } from '../../api/generated/endpoints';
import { FormFooter, RecordLoader, ScreenHeader, ScrollScreen, TextField } from '../../components';
import { useSaveAndClose } from '../../hooks';
import { getContactName } from '../../utils/labels';

function NotesForm({ contact }) {
  const { t } = useTranslation('contacts');
  const [updateContact] = useUpdateContactMutation();
  const form = useForm({
    values: { notes: contact.notes },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { isDirty } = form.formState;
  const { submitForm } = useSaveAndClose(form, (body) =>
    updateContact({ contactId: contact.id, body }),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('notes.title')} />}
      footer={<FormFooter control={form.control} disabled={!isDirty} onSubmit={submitForm} />}
    >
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
    </ScrollScreen>
  );
}

export function ContactNotesScreen({ route }) {
  const { t } = useTranslation('contacts');
  const query = useGetContactQuery({ contactId: route.params.contactId });

  return (
    <RecordLoader title={t('notes.title')} query={query} heights={[140]}>
      {(contact) => <NotesForm contact={contact} />}
    </RecordLoader>
  );
}
