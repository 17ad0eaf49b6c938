import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { themedInputProps } from '../../../components/form/fieldStyles';
import { MinusIcon, PlusIcon } from '../../../components/icons';
import { playSelectionHaptic } from '../../../services/device/haptics';
import { colors, COMPACT_FONT_SCALE_LIMIT, radii, sizes, typography } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { parseCount } from '../../payments/amounts';

function QuantityInput({ label, value, onChange }) {
  // While the field is blank or zero, the last positive quantity remains the value.
  const [clearedValue, setClearedValue] = useState(null);

  function handleChangeText(text) {
    const quantity = parseCount(text);
    setClearedValue(quantity ? null : value);
    if (quantity) {
      onChange(quantity);
    }
  }

  return (
    <TextInput
      aria-label={label}
      value={value === clearedValue ? '' : String(value)}
      onChangeText={handleChangeText}
      onBlur={() => setClearedValue(null)}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={styles.input}
      {...themedInputProps}
    />
  );
}

/** A quantity of the product `name`. `onStep` receives 1 or -1. `onType` allows typing it. */
export function Stepper({ name, value, minimum = 0, maximum = Infinity, onStep, onType, style }) {
  const { t } = useTranslation('products');

  const renderButton = (delta, icon, labelKey, disabled) => (
    <IconButton
      variant="plain"
      icon={icon}
      iconSize={16}
      color="accent"
      label={t(labelKey, { name })}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onStep(delta);
      }}
    />
  );

  return (
    <View style={[styles.stepper, style]}>
      {renderButton(-1, MinusIcon, 'stepper.decrease', value <= minimum)}
      {onType ? (
        <QuantityInput label={t('stepper.input', { name })} value={value} onChange={onType} />
      ) : (
        <Text
          aria-label={t('stepper.value', { name, value })}
          aria-live="polite"
          variant="row"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.value}
        >
          {formatNumber(value)}
        </Text>
      )}
      {renderButton(1, PlusIcon, 'stepper.increase', value >= maximum)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.raisedOnBar,
  },
  input: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontSize: typography.row.fontSize,
    fontWeight: typography.row.fontWeight,
    color: colors.textPrimary,
  },
  // The number overlaps the blank edges of the buttons, which keep their full touch targets.
  value: {
    minWidth: 30,
    marginHorizontal: -8,
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
});
