import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, spacing, typography } from '../../theme';
import { Text } from '../display/Text';

/** The header of a tab's root screen. The subtitle line keeps its height while it loads. */
export function TabHeader({ title, subtitle, actions }) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="tabTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={1 / COMPACT_FONT_SCALE_LIMIT}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  texts: { flex: 1 },
  subtitle: { minHeight: typography.secondary.lineHeight },
});
