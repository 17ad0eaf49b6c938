import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { sizes, spacing, typography } from '../../../theme';

const LINK_OVERHANG = (sizes.touchTarget - typography.pill.lineHeight) / 2;

/** The line of small print under a <Bubble>. */
export function BubbleCaption({ side, children }) {
  return <View style={[styles.caption, side === 'right' && styles.right]}>{children}</View>;
}

/** A button in a <BubbleCaption>. Its touch target overhangs the line without making it taller. */
export function CaptionLink({ label, color = 'accent', onPress }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Text variant="pill" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  right: { justifyContent: 'flex-end' },
  link: {
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    marginVertical: -LINK_OVERHANG,
    paddingVertical: LINK_OVERHANG,
  },
});
