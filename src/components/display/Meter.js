import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { ChevronRightIcon } from '../icons';
import { Text } from './Text';

const METER_HEIGHT = 4;

/** A decorative bar that is filled to `share`, from 0 to 1. */
export function Meter({ share, color = 'accent' }) {
  const fillStyle = { width: `${Math.min(share, 1) * 100}%`, backgroundColor: colors[color] };

  return (
    <View aria-hidden style={styles.track}>
      {share > 0 && <View style={[styles.fill, fillStyle]} />}
    </View>
  );
}

/** A title and a value above a <Meter>. With `onPress` it is a button. */
export function MeterRow({ title, value, share, color, leading, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container accessible aria-label={`${title}, ${value}`} style={styles.row} {...containerProps}>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="preview" align="left" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="preview" color="textSecondary">
            {value}
          </Text>
          {containerProps.onPress && <ChevronRightIcon size={16} color={colors.textSecondary} />}
        </View>
        <Meter share={share} color={color} />
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  track: { height: METER_HEIGHT, borderRadius: radii.round, backgroundColor: colors.cardBorder },
  fill: { minWidth: METER_HEIGHT, height: METER_HEIGHT, borderRadius: radii.round },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 7,
  },
  content: { flex: 1, gap: 6 },
  texts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, paddingRight: spacing.sm },
});
