import { PickerSheet } from '../../src/services/device/PickerSheet';
import { colors, radii, spacing } from '../../src/theme';

const inputStyle = {
  alignSelf: 'stretch',
  padding: spacing.lg,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radii.field,
  background: colors.field,
  color: colors.textPrimary,
  colorScheme: 'dark',
  font: '600 20px system-ui, sans-serif',
};

/** Stands in for the native date and time picker with the browser's own input. */
export function BrowserDateTimePicker({ mode, ...sheetProps }) {
  return (
    <PickerSheet
      {...sheetProps}
      renderPicker={(value, onChange) => (
        <input
          type={mode}
          aria-label={sheetProps.title}
          value={value}
          max={mode === 'date' ? '2200-12-31' : undefined}
          onChange={(event) => onChange(event.target.value)}
          style={inputStyle}
        />
      )}
    />
  );
}
