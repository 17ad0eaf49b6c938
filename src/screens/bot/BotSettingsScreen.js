import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldConstraints, getFieldRules } from '../../api/fieldRules';
import {
  useGetBotStatusQuery,
  useGetBusinessQuery,
  useUpdateBusinessMutation,
} from '../../api/generated/endpoints';
import {
  ErrorState,
  FormFooter,
  FormSkeleton,
  Row,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
  Switch,
  TextField,
} from '../../components';
import { useSaveAndClose } from '../../hooks';
import { ReminderRow } from '../agenda/components/ReminderRow';
import { SavedContactsSettings } from '../contacts/components/SavedContactsSettings';
import { CharacterPicker } from './components/CharacterPicker';
import { DurationRow } from './components/DurationRow';
import { FollowUpDelayRow, FollowUpMessageField } from './components/FollowUpSettings';

const FIELD_NAMES = [
  'characterId',
  'instructions',
  'followUpMinutes',
  'followUpText',
  'takeoverMinutes',
  'reminderLeadMinutes',
  'skipSavedContacts',
  'discloseBot',
];
const TAKEOVER_PRESET_MINUTES = [15, 30, 60, 120, 240, 720, 1440, 10080];

function BotSettingsForm({ header, business }) {
  const { t } = useTranslation('bot');
  const { data: status } = useGetBotStatusQuery();
  const [updateBusiness] = useUpdateBusinessMutation();
  const form = useForm({
    values: Object.fromEntries(FIELD_NAMES.map((name) => [name, business[name]])),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { isDirty } = form.formState;
  const { submitForm } = useSaveAndClose(form, (body) => updateBusiness({ body }));

  return (
    <ScrollScreen
      header={header}
      footer={<FormFooter control={form.control} disabled={!isDirty} onSubmit={submitForm} />}
    >
      <CharacterPicker control={form.control} />
      <TextField
        multiline
        control={form.control}
        name="instructions"
        rules={getFieldRules('updateBusiness', 'instructions')}
        characterLimit={getFieldConstraints('updateBusiness', 'instructions').maxLength}
        label={t('settings.instructions')}
        placeholder={t('settings.instructionsPlaceholder')}
        hint={status?.engine === 'built_in' ? t('settings.instructionsNeedModel') : undefined}
      />
      <Section title={t('settings.timing')}>
        <RowGroup>
          <FollowUpDelayRow control={form.control} />
          <DurationRow
            control={form.control}
            name="takeoverMinutes"
            title={t('settings.takeover')}
            presetMinutes={TAKEOVER_PRESET_MINUTES}
            offOption={{ value: 0, label: t('settings.takeoverManual') }}
          />
          <ReminderRow control={form.control} />
        </RowGroup>
      </Section>
      <FollowUpMessageField control={form.control} />
      <SavedContactsSettings control={form.control} />
      <RowGroup>
        <Controller
          control={form.control}
          name="discloseBot"
          render={({ field }) => (
            <Row
              title={t('settings.disclosure')}
              subtitle={t('settings.disclosureHint')}
              trailing={
                <Switch
                  label={t('settings.disclosure')}
                  value={field.value}
                  onValueChange={field.onChange}
                />
              }
            />
          )}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

export function BotSettingsScreen() {
  const { t } = useTranslation('bot');
  const { data: business, error, refetch } = useGetBusinessQuery();
  const header = <ScreenHeader title={t('settings.title')} />;

  if (business) {
    return <BotSettingsForm header={header} business={business} />;
  }
  return (
    <ScrollScreen header={header}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <FormSkeleton fieldHeights={[140, 130, 58]} />
      )}
    </ScrollScreen>
  );
}
