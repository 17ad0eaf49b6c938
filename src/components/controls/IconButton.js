import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes } from '../../theme';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.label Read by screen readers.
 * @param {'outlined' | 'plain' | 'accent'} [props.variant]
 * @param {boolean} [props.hasDot] Marks unseen content.
 */
export function IconButton({
  icon: Icon,
  label,
  variant = 'outlined',
  iconSize = variant === 'plain' ? 24 : 20,
  color = variant === 'accent' ? 'onAccent' : 'textPrimary',
  hasDot = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon size={iconSize} color={colors[color]} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
  },
  outlined: { borderWidth: 1, borderColor: colors.fieldBorder, backgroundColor: colors.field },
  accent: { backgroundColor: colors.accent },
  disabled: { opacity: opacities.disabled },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 9,
    height: 9,
    borderRadius: radii.round,
    backgroundColor: colors.dangerFill,
  },
});
