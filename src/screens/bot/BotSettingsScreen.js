import { useTranslation } from 'react-i18next';

import { getFieldConstraints, getFieldRules } from '../../api/fieldRules';
import {
  useGetBotStatusQuery,
  useGetBusinessQuery,
  useUpdateBusinessMutation,
} from '../../api/generated/endpoints';
import {
  EditorScreen,
  RecordLoader,
  RowGroup,
  Section,
  SwitchRow,
  TextField,
} from '../../components';
import { useRecordForm, useSaveAndClose } from '../../hooks';
import { formatMinutes } from '../../utils/durations';
import { SavedContactsSettings } from '../contacts/components/SavedContactsSettings';
import { CharacterPicker } from './components/CharacterPicker';
import { DurationField } from './components/DurationRow';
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
const REMINDER_PRESET_MINUTES = [15, 30, 60, 120, 180, 360, 720, 1440, 2880, 10080];

function BotSettingsForm({ business }) {
  const { t } = useTranslation('bot');
  const { data: status } = useGetBotStatusQuery();
  const [updateBusiness] = useUpdateBusinessMutation();
  const form = useRecordForm(Object.fromEntries(FIELD_NAMES.map((name) => [name, business[name]])));
  const { submitForm } = useSaveAndClose(form, (body) => updateBusiness({ body }));

  return (
    <EditorScreen title={t('settings.title')} form={form} requiresChanges onSubmit={submitForm}>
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
          <DurationField
            control={form.control}
            name="takeoverMinutes"
            title={t('settings.takeover')}
            choices={[
              ...TAKEOVER_PRESET_MINUTES,
              { value: 0, label: t('settings.takeoverManual') },
            ]}
          />
          <DurationField
            control={form.control}
            name="reminderLeadMinutes"
            title={t('settings.reminder')}
            choices={REMINDER_PRESET_MINUTES.map((value) => ({
              value,
              label: t('settings.reminderLead', { duration: formatMinutes(value) }),
            }))}
          />
        </RowGroup>
      </Section>
      <FollowUpMessageField control={form.control} />
      <SavedContactsSettings control={form.control} />
      <RowGroup>
        <SwitchRow
          control={form.control}
          name="discloseBot"
          title={t('settings.disclosure')}
          subtitle={t('settings.disclosureHint')}
        />
      </RowGroup>
    </EditorScreen>
  );
}

export function BotSettingsScreen() {
  const { t } = useTranslation('bot');

  return (
    <RecordLoader
      title={t('settings.title')}
      query={useGetBusinessQuery()}
      fieldHeights={[140, 130, 58]}
    >
      {(business) => <BotSettingsForm business={business} />}
    </RecordLoader>
  );
}
