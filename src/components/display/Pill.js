import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, radii, spacing, tones } from '../../theme';
import { Text } from './Text';

/** A status label. */
export function Pill({ label, icon: Icon, tone = 'accent', style }) {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: background }, style]}>
      {Icon && <Icon size={12} color={foreground} />}
      <Text
        variant="pill"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
