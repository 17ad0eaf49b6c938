import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useReplaceAvailabilityMutation } from '../../../api/generated/endpoints';
import { Row, RowGroup, Section, useSnackbar } from '../../../components';
import { OptionPicker } from '../../../services/device/OptionPicker';
import { formatMinutes } from '../../../utils/durations';
import { getBufferMinutes } from '../weeklyHours';

const PRESET_MINUTES = {
  buffer: [0, 5, 10, 15, 20, 30, 45, 60, 120],
  notice: [0, 30, 60, 120, 240, 720, 1440, 2880, 10080],
};

function RuleRow({ name, minutes, onChange }) {
  const { t } = useTranslation('agenda');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatOption = (value) => (value === 0 ? t('rules.none') : formatMinutes(value));

  return (
    <>
      <Row
        title={t(`rules.${name}`)}
        subtitle={t(`rules.${name}Hint`)}
        value={formatOption(minutes)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionPicker
        title={t(`rules.${name}`)}
        isOpen={isSheetOpen}
        options={PRESET_MINUTES[name].map((value) => ({ value, label: formatOption(value) }))}
        value={minutes}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** The buffer and the minimum notice. A choice is saved at once. */
export function BookingRules({ availability }) {
  const { t } = useTranslation('agenda');
  const dispatch = useDispatch();
  const { showError } = useSnackbar();
  const [replaceAvailability] = useReplaceAvailabilityMutation();
  const { items } = availability;

  async function saveChanges(changes) {
    const body = { ...availability, ...changes };
    const patch = dispatch(api.util.updateQueryData('getAvailability', undefined, () => body));
    const { error } = await replaceAvailability({ body });
    if (error) {
      patch.undo();
      showError(error, { onRetry: () => saveChanges(changes) });
    }
  }

  return (
    <Section title={t('rules.title')}>
      <RowGroup>
        {/* The buffer is stored on the ranges of hours, so it needs at least one. */}
        {items.length > 0 && (
          <RuleRow
            name="buffer"
            minutes={getBufferMinutes(items)}
            onChange={(bufferMin) =>
              saveChanges({ items: items.map((item) => ({ ...item, bufferMin })) })
            }
          />
        )}
        <RuleRow
          name="notice"
          minutes={availability.minimumNoticeMinutes}
          onChange={(minimumNoticeMinutes) => saveChanges({ minimumNoticeMinutes })}
        />
      </RowGroup>
    </Section>
  );
}
