import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../services/device/haptics';
import { colors, COMPACT_FONT_SCALE_LIMIT, radii, sizes, spacing } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

/** @param {{ options: { value: unknown, label: string }[] }} props */
export function SegmentedControl({ options, value, onChange, style }) {
  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                minimumFontScale={1 / COMPACT_FONT_SCALE_LIMIT}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.raised },
});
