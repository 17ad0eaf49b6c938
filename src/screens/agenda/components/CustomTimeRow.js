import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetBusinessQuery } from '../../../api/generated/endpoints';
import { Pill, Row, RowGroup } from '../../../components';
import { ClockIcon } from '../../../components/icons';
import { useFormatClockTime } from '../../../hooks';
import { useServices } from '../../../services/ServicesContext';
import { colors } from '../../../theme';
import { createDateFormatter } from '../../../utils/dates';

/** "HH:mm". */
function getCurrentClockTime(timeZone) {
  const { formatTime } = createDateFormatter({ locale: 'en-US', timeZone, uses24HourClock: true });
  return formatTime(Date.now()).padStart('HH:mm'.length, '0');
}

/** Picks a time that is not a listed slot. The picker opens at the current time, for a walk-in. */
export function CustomTimeRow({ time, onChange }) {
  const { t } = useTranslation('agenda');
  const { DateTimePicker } = useServices();
  const { data: business } = useGetBusinessQuery();
  const formatClockTime = useFormatClockTime();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <RowGroup style={time && styles.selected}>
        <Row
          icon={ClockIcon}
          title={t('slots.custom')}
          subtitle={t('slots.customHint')}
          trailing={time && <Pill label={formatClockTime(time)} tone="accent" />}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <DateTimePicker
        isOpen={isOpen}
        mode="time"
        title={t('timeOff.startTime')}
        value={time ?? getCurrentClockTime(business?.timeZone)}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.accent },
});
