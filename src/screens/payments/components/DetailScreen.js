import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  Pill,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../../components';
import { PencilIcon } from '../../../components/icons';
import { radii, spacing } from '../../../theme';

/** The screen of one order or appointment. Further props go to <ScrollScreen>. */
export function DetailScreen({ title, editLabel, onEdit, ...screenProps }) {
  const editButton = (
    <IconButton
      variant="plain"
      icon={PencilIcon}
      iconSize={20}
      label={editLabel}
      onPress={onEdit}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} action={editButton} />}
      contentStyle={styles.content}
      {...screenProps}
    />
  );
}

/** @param {{ pill: object }} props `pill` has the props of the status. */
export function DetailSummary({ caption, figure, pill }) {
  return (
    <View style={styles.summary}>
      {caption && (
        <Text variant="row" color="textBody" align="center">
          {caption}
        </Text>
      )}
      <Text variant={caption ? 'tabTitle' : 'display'} align="center" maxFontSizeMultiplier={1}>
        {figure}
      </Text>
      <Pill style={styles.pill} {...pill} />
    </View>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={140} height={36} />
      <Skeleton width={110} height={20} radius={radii.round} />
      {[70, 150, 130].map((height) => (
        <Skeleton key={height} height={height} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  summary: { alignItems: 'center', gap: 2, paddingBottom: spacing.xs },
  pill: { maxWidth: '100%', marginTop: 6 },
  skeleton: { alignItems: 'center', gap: spacing.md },
});
