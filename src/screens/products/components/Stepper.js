import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { MinusIcon, PlusIcon } from '../../../components/icons';
import { playSelectionHaptic } from '../../../services/device/haptics';
import { colors, COMPACT_FONT_SCALE_LIMIT, radii } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';

/** A quantity of the product `name`. `onStep` receives 1 or -1. */
export function Stepper({ name, value, minimum = 0, maximum = Infinity, onStep, style }) {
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
  // The number overlaps the blank edges of the buttons, which keep their full touch targets.
  value: {
    minWidth: 30,
    marginHorizontal: -8,
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
});
