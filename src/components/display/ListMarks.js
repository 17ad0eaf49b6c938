import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_FONT_SCALE_LIMIT, radii } from '../../theme';
import { Text } from './Text';

/** The time at the end of a list row's first line. */
export function TimeLabel({ text, isUnread = false, style }) {
  return (
    <Text
      variant={isUnread ? 'pill' : 'caption'}
      color={isUnread ? 'accent' : 'textSecondary'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={[styles.time, style]}
    >
      {text}
    </Text>
  );
}

export function UnreadDot({ style }) {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  time: { flexShrink: 0, marginLeft: 'auto' },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.accent },
});
