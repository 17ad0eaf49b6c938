import { useTranslation } from 'react-i18next';

import { DurationRow } from '../../bot/components/DurationRow';

const PRESET_MINUTES = [15, 30, 60, 120, 180, 360, 720, 1440, 2880, 10080];

/** Edits the form's `reminderLeadMinutes`. */
export function ReminderRow({ control }) {
  const { t } = useTranslation('agenda');

  return (
    <DurationRow
      control={control}
      name="reminderLeadMinutes"
      title={t('reminderLead')}
      presetMinutes={PRESET_MINUTES}
    />
  );
}
