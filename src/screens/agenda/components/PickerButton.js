import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../../components';
import { fieldStyles } from '../../../components/form/fieldStyles';
import { useFormatClockTime } from '../../../hooks';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { DAY_FORMATS, formatDay } from '../../../utils/days';

/** A date or a time that looks like a field and opens the platform's picker. */
export function PickerButton({ mode, label, value, onChange, isInvalid = false }) {
  const { DateTimePicker } = useServices();
  const formatClockTime = useFormatClockTime();
  const [isOpen, setIsOpen] = useState(false);
  const text =
    mode === 'date'
      ? formatDay(value, DAY_FORMATS.short, { hasYear: true })
      : formatClockTime(value);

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
        <Text variant="message" style={styles.text}>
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
  date: { flex: 2 },
  time: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  text: { flexShrink: 1 },
});
