import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../api/fieldRules';
import { useCreateKnowledgeItemMutation } from '../../api/generated/endpoints';
import { Chip, ChipGroup, EditorScreen, Section, TextField } from '../../components';
import { useSaveAndClose } from '../../hooks';

function HoursPresets({ form }) {
  const { t } = useTranslation('setup', { keyPrefix: 'topics.hours' });
  const body = useWatch({ control: form.control, name: 'body' });

  return (
    <Section title={t('presetsTitle')}>
      <ChipGroup>
        {t('presets', { returnObjects: true }).map(({ label, text }) => (
          <Chip
            key={label}
            label={label}
            isSelected={body === text}
            onPress={() => form.setValue('body', text, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

/** A one-field form that creates the knowledge entry for a common `topic`. */
export function SetupEntryScreen({ route }) {
  const { topic } = route.params;
  const { t } = useTranslation('setup', { keyPrefix: `topics.${topic}` });
  const [createItem] = useCreateKnowledgeItemMutation();
  const form = useForm({ defaultValues: { body: '' } });
  const hasPresets = topic === 'hours';
  const { submitForm } = useSaveAndClose(
    form,
    ({ body }) => createItem({ body: { title: t('title'), body } }),
    t('saved'),
  );

  return (
    <EditorScreen title={t('title')} form={form} onSubmit={submitForm}>
      {hasPresets && <HoursPresets form={form} />}
      <TextField
        multiline
        control={form.control}
        name="body"
        rules={getFieldRules('createKnowledgeItem', 'body', { required: t('required') })}
        label={t('label')}
        placeholder={t('placeholder')}
        hint={t('fieldHint')}
        autoFocus={!hasPresets}
        autoComplete={topic === 'address' ? 'street-address' : 'off'}
      />
    </EditorScreen>
  );
}
