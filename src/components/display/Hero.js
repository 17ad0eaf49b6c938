import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { BrandMark } from './BrandMark';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 700;

/** Introduces a form that has no header title: a glowing icon, a title and a subtitle. */
export function Hero({ icon, title, subtitle, isLarge = false, style }) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const markSize = isLarge ? 104 : 76;

  return (
    <View style={[styles.hero, isLarge && styles.large, isShortWindow && styles.short, style]}>
      <BrandMark icon={icon} size={isShortWindow ? 56 : markSize} />
      <View style={styles.texts}>
        <Text role="heading" variant={isLarge ? 'display' : 'figure'} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xl, paddingBottom: spacing.lg },
  large: { paddingTop: 56 },
  short: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 0 },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
