import { Text as NativeText } from 'react-native';

import { colors, typography } from '../../theme';

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {keyof typeof colors} [props.color]
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  return (
    <NativeText
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
