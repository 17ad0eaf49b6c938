import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, spacing, typography } from '../../theme';
import { countCharacters } from '../../utils/text';
import { Text } from '../display/Text';
import { fieldStyles, themedInputProps } from './fieldStyles';
import { FormField } from './FormField';

/**
 * A labelled text input bound to react-hook-form. Further props go to the TextInput.
 *
 * @param {object} props
 * @param {number} [props.characterLimit] Shows a counter. Unlike `maxLength`, it never truncates
 *   pasted text.
 * @param {import('react').ReactNode} [props.trailing] A button at the end of the field.
 */
export function TextField({
  control,
  name,
  rules,
  label,
  hint,
  icon: Icon,
  trailing,
  characterLimit,
  multiline = false,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const characterCount = countCharacters(value ?? '');

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FormField label={label} hint={hint} errorMessage={error?.message}>
      <View
        style={[
          fieldStyles.box,
          multiline && styles.multilineBox,
          trailing && fieldStyles.boxWithButton,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
        ]}
      >
        {Icon && <Icon size={20} color={colors.accent} />}
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          // Keeps the keyboard open while Next moves the focus.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          style={[multiline ? styles.multilineInput : fieldStyles.input, style]}
          {...themedInputProps}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
            align="right"
          >
            {t('form.characterCount', { length: characterCount, limit: characterLimit })}
          </Text>
        )}
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  multilineBox: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  multilineInput: {
    ...typography.message,
    minHeight: 88,
    maxHeight: 220,
    padding: 0,
    textAlignVertical: 'top',
    color: colors.textPrimary,
  },
});
