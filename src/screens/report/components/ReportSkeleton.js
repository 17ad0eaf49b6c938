import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '../../../components';
import { spacing } from '../../../theme';
import { CountGrid } from './Figures';
import { CARD_GAP } from './ReportCard';

const BAR_HEIGHTS = [96, 48, 60, 74, 56, 82, 108];
const LINE_WIDTHS = ['35%', '90%', '70%', '50%'];

export function ReportSkeleton() {
  return (
    <SkeletonGroup style={styles.cards}>
      <CountGrid
        renderContent={() => (
          <View style={styles.figure}>
            <Skeleton width="50%" height={12} />
            <Skeleton width="70%" height={22} />
          </View>
        )}
      />
      <Card style={styles.card}>
        <Skeleton width="35%" />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width="11%" height={height} />
          ))}
        </View>
      </Card>
      <Card style={styles.card}>
        {LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP },
  figure: { gap: spacing.sm, paddingVertical: 3 },
  card: { gap: spacing.xxl, paddingVertical: spacing.xl },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
