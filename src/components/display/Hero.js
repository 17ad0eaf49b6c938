import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme';
import { BrandMark } from './BrandMark';
import { Text } from './Text';

/** Introduces a form that has no header title: a glowing icon, a title and a subtitle. */
export function Hero({ icon, title, subtitle, isLarge = false, style }) {
  const isShortWindow = useIsShortWindow();
  const markSize = isLarge ? 104 : 76;

  return (
    <View style={[styles.hero, isLarge && styles.large, isShortWindow && styles.short, style]}>
      <BrandMark icon={icon} size={isShortWindow ? 56 : markSize} />
      <View style={styles.texts}>
        <Text role="heading" variant={isLarge ? 'display' : 'figure'} align="center">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text color="textSecondary" align="center">
            {subtitle}
          </Text>
        )}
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
