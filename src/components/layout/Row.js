import { Children, Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { ChevronRightIcon } from '../icons';
import { Card } from './Card';

/**
 * One line of a <RowGroup> or a sheet. With `onPress` it is a button.
 *
 * @param {object} props
 * @param {Function} [props.icon] Drawn on a tile of `tone`. For anything else, use `leading`.
 * @param {'accent' | 'success' | 'warning' | 'danger'} [props.subtitleTone] Emphasizes the subtitle.
 * @param {number} [props.subtitleLineLimit] At the default text size. 0 is unlimited.
 * @param {string} [props.value] The current setting, shown at the end of the row.
 * @param {import('react').ReactNode} [props.trailing] Replaces the chevron.
 */
export function Row({
  title,
  subtitle,
  subtitleTone,
  subtitleLineLimit = 3,
  value,
  icon,
  tone = 'accent',
  leading = icon && <IconTile icon={icon} tone={tone} />,
  trailing,
  style,
  ...containerProps
}) {
  const { fontScale } = useWindowDimensions();
  const scaleLineLimit = (lineLimit) => Math.ceil(lineLimit * Math.max(fontScale, 1));
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = Boolean(containerProps.onPress) && trailing === undefined;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.texts}>
        <Text
          variant="row"
          color={tone === 'danger' ? 'danger' : 'textPrimary'}
          numberOfLines={scaleLineLimit(2)}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant={subtitleTone ? 'secondaryStrong' : 'secondary'}
            color={subtitleTone ?? 'textSecondary'}
            numberOfLines={scaleLineLimit(subtitleLineLimit)}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="preview" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <ChevronRightIcon size={18} color={colors.textSecondary} /> : trailing}
    </Container>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children, style }) {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 1, paddingVertical: spacing.xs },
  value: { maxWidth: '45%' },
  group: { paddingVertical: 0 },
});
