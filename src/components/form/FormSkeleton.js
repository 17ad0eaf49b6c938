import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonGroup } from '../states/Skeleton';

/** @param {{ fieldHeights: number[] }} props One labelled field for each height, in points. */
export function FormSkeleton({ fieldHeights }) {
  return (
    <SkeletonGroup style={styles.form}>
      {fieldHeights.map((height, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width={110} />
          <Skeleton height={height} radius={radii.field} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl },
  field: { gap: spacing.md },
});
