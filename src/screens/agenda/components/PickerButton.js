import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../../components';
import { fieldStyles } from '../../../components/form/fieldStyles';
import { useBusinessClock, useFormatClockTime } from '../../../hooks';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dayFormats';

/** A date or a time that looks like a field and opens the platform's picker. */
export function PickerButton({ mode, label, value, onChange, isInvalid = false }) {
  const { DateTimePicker } = useServices();
  const { today } = useBusinessClock();
  const formatClockTime = useFormatClockTime();
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? formatDate(value, today) : formatClockTime(value);

  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[
          fieldStyles.box,
          styles[mode],
          isOpen && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        <Text variant="message" numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
          {text}
        </Text>
      </Touchable>
      <DateTimePicker
        isOpen={isOpen}
        mode={mode}
        title={label}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  date: { flex: 3 },
  time: { flex: 2, justifyContent: 'center', paddingHorizontal: spacing.sm },
  text: { flexShrink: 1 },
});
