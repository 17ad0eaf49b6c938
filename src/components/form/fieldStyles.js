import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../theme';

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  boxWithButton: { paddingRight: spacing.xs },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.dangerFill },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontSize: typography.message.fontSize,
    color: colors.textPrimary,
  },
});

export const themedInputProps = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textPlaceholder,
  cursorColor: colors.accent,
  selectionHandleColor: colors.accent,
  selectionColor: colors.selection,
};
