import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';
import { ChevronDownIcon } from '../icons';
import { SelectSheet } from '../overlays/SelectSheet';
import { fieldStyles } from './fieldStyles';
import { FormField } from './FormField';

/** A labelled choice bound to react-hook-form. It opens `options` in a <SelectSheet>. */
export function SelectField({ control, name, rules, label, hint, icon: Icon, options }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });
  const selectedOption = options.find((option) => option.value === value);
  const displayText = selectedOption?.label ?? t('form.choose');

  return (
    <FormField label={label} hint={hint} errorMessage={error?.message}>
      <Touchable
        aria-label={`${label}, ${displayText}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, isOpen && fieldStyles.focused, error && fieldStyles.invalid]}
      >
        {Icon ? <Icon size={20} color={colors.accent} /> : selectedOption?.leading}
        <Text
          variant="message"
          color={selectedOption ? 'textPrimary' : 'textPlaceholder'}
          numberOfLines={1}
          style={styles.value}
        >
          {displayText}
        </Text>
        <ChevronDownIcon size={18} color={colors.textSecondary} />
      </Touchable>
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
