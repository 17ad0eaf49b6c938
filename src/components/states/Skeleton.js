import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';

import { colors, radii, spacing } from '../../theme';
import { RowGroup } from '../layout/Row';

const SHIMMER_COLORS = [colors.skeleton, colors.skeletonHighlight, colors.skeleton];

/** One shimmering block. `width` is in points or a percentage. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth } = useWindowDimensions();

  return (
    <ShimmerPlaceholder
      LinearGradient={LinearGradient}
      shimmerColors={SHIMMER_COLORS}
      stopAutoRun={isMotionReduced}
      isInteraction={false}
      duration={1400}
      // The distance that the highlight travels. The style sets the block's own size.
      width={windowWidth}
      style={[{ width, height, borderRadius: radius }, style]}
    />
  );
}

/** Presents its <Skeleton> blocks to screen readers as one "Loading" element. */
export function SkeletonGroup({ children, style }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {children}
    </View>
  );
}

function SkeletonRow({ leadingRadius = radii.tile }) {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={leadingRadius} />
      <View style={styles.lines}>
        <Skeleton width="45%" />
        <Skeleton width="70%" height={11} />
      </View>
    </View>
  );
}

/** The skeleton of a <RowGroup>. */
export function SkeletonRows({ rowCount = 3 }) {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

/** The skeleton of a list with one <Card> for each row. */
export function SkeletonCards({ cardCount = 5, hasAvatars = false }) {
  return (
    <SkeletonGroup style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <RowGroup key={index}>
          <SkeletonRow leadingRadius={hasAvatars ? radii.round : radii.tile} />
        </RowGroup>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  cards: { gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
