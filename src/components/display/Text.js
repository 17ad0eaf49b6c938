import { Text as NativeText } from 'react-native';

import { colors, typography } from '../../theme';

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {keyof typeof colors} [props.color]
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  'aria-live': liveRegion,
  style,
  ...textProps
}) {
  return (
    <NativeText
      // Unlike View, React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
