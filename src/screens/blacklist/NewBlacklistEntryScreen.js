import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../api/fieldRules';
import { useCreateBlacklistEntryMutation } from '../../api/generated/endpoints';
import {
  Banner,
  EditorScreen,
  listChannelKindOptions,
  SelectField,
  TextField,
} from '../../components';
import { AtSignIcon, PhoneIcon } from '../../components/icons';
import { useSaveAndClose } from '../../hooks';

const IDENTIFIER_TYPES = { whatsapp: 'phone', instagram: 'handle', tiktok: 'handle' };

export function NewBlacklistEntryScreen() {
  const { t } = useTranslation('blacklist');
  const [createEntry] = useCreateBlacklistEntryMutation();
  const form = useForm({ defaultValues: { channelKind: 'whatsapp', identifier: '' } });
  const { submitForm } = useSaveAndClose(form, (body) => createEntry({ body }), t('added'));
  const channelKind = useWatch({ control: form.control, name: 'channelKind' });
  const identifierType = IDENTIFIER_TYPES[channelKind] ?? 'any';
  const isPhone = identifierType === 'phone';

  return (
    <EditorScreen
      title={t('add')}
      form={form}
      label={t('common:actions.add')}
      onSubmit={submitForm}
    >
      <SelectField
        control={form.control}
        name="channelKind"
        label={t('form.channel')}
        // A website visitor has neither a phone number nor a handle.
        options={listChannelKindOptions(t).filter(({ value }) => value !== 'website')}
      />
      <TextField
        control={form.control}
        name="identifier"
        rules={getFieldRules('createBlacklistEntry', 'identifier', {
          required: t('form.required'),
        })}
        label={t(`form.${identifierType}.label`)}
        hint={t(`form.${identifierType}.hint`)}
        placeholder={t(`form.${identifierType}.placeholder`)}
        icon={isPhone ? PhoneIcon : AtSignIcon}
        inputMode={isPhone ? 'tel' : 'email'}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Banner tone="neutral" message={t('form.note')} />
    </EditorScreen>
  );
}
