import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { CalendarSearchIcon } from '../../../components/icons';
import { useServices } from '../../../services/ServicesContext';

/** Reaches any day without swiping the week strip. */
export function DayJumpButton({ day, onSelectDay }) {
  const { t } = useTranslation('agenda');
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="plain"
        icon={CalendarSearchIcon}
        iconSize={18}
        color="textSecondary"
        label={t('list.goToDate')}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        isOpen={isOpen}
        mode="date"
        title={t('list.date')}
        value={day}
        onChange={onSelectDay}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
