import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { PickerSheet } from './PickerSheet';

// The values have no time zone. In UTC, the phone's clock changes cannot shift or skip one.
const PICKER_TIME_ZONE = 'UTC';

function parseValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-01T${value}:00Z`);
}

function formatValue(mode, date) {
  const [day, time] = date.toISOString().split('T');
  return mode === 'date' ? day : time.slice(0, 'HH:mm'.length);
}

function AndroidPicker({ isOpen, mode, value, onChange, onClose }) {
  const [{ uses24hourClock }] = useCalendars();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: Boolean(uses24hourClock),
      onValueChange: (_event, date) => {
        onClose();
        onChange(formatValue(mode, date));
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    if (isOpen) {
      openDialog();
    }
  }, [isOpen]);

  return null;
}

function IosPicker({ mode, ...sheetProps }) {
  return (
    <PickerSheet
      {...sheetProps}
      renderPicker={(value, onChange) => (
        <NativePicker
          mode={mode}
          display="spinner"
          themeVariant="dark"
          timeZoneName={PICKER_TIME_ZONE}
          value={parseValue(mode, value)}
          onValueChange={(_event, date) => onChange(formatValue(mode, date))}
        />
      )}
    />
  );
}

/**
 * The platform's picker: a dialog on Android, and wheels in a sheet on iOS. `value` is "yyyy-MM-dd"
 * in `date` mode and "HH:mm" in `time` mode.
 *
 * @type {import('react').ComponentType<{ isOpen: boolean, mode: 'date' | 'time', title: string,
 *   value: string, onChange: (value: string) => void, onClose: () => void }>}
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
