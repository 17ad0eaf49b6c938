import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

/**
 * A bordered surface. With `onPress` it is a button.
 *
 * @param {{ variant?: 'default' | 'accent' }} props
 */
export function Card({ variant = 'default', style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  const isAccent = variant === 'accent';

  return (
    <Container style={[styles.card, isAccent && styles.accent, style]} {...containerProps}>
      {isAccent && (
        <LinearGradient
          colors={gradients.accentCard}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  accent: { borderColor: colors.accentBorder },
});
