import { ScrollView, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../services/device/haptics';
import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

/** A filter or tag. It is drawn 34 points high inside a full-size touch target. */
export function Chip({
  label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected = false,
  onPress,
  ...touchableProps
}) {
  const color = isSelected ? 'onAccent' : 'textSecondary';

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={14} color={colors[color]} />}
        <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={14} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that spans the screen and adds its own gutter. */
export function ChipRow({ children, style }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children, style }) {
  return <View style={[styles.group, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.round,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
