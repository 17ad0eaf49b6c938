import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, shadows, sizes, spacing } from '../../theme';
import { Text } from '../display/Text';
import { Spinner } from '../states/Spinner';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  dangerFilled: 'onAccent',
  link: 'accent',
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {keyof typeof LABEL_COLORS} [props.variant]
 * @param {boolean} [props.isCompact] 44 points high, for use inside cards and rows.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.hasGlow] For the one main action of a sparse screen.
 */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  hasGlow = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const labelColor = LABEL_COLORS[variant];
  const isSmall = isCompact || variant === 'link';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        styles[variant],
        hasGlow && !disabled && styles.glow,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <Spinner size={18} color={labelColor} aria-hidden />}
      {Icon && !isLoading && (
        <View>
          <Icon size={isSmall ? 16 : 18} color={colors[labelColor]} />
        </View>
      )}
      <Text
        variant={isSmall ? 'label' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const outlined = { borderWidth: 1, borderColor: colors.cardBorder, backgroundColor: colors.field };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: radii.field },
  primary: { backgroundColor: colors.accent },
  secondary: outlined,
  danger: outlined,
  dangerFilled: { backgroundColor: colors.dangerFill },
  link: { gap: 6, paddingHorizontal: 0 },
  glow: { boxShadow: shadows.accentGlow },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
