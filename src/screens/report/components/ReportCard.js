import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../../components';
import { spacing } from '../../../theme';

export const CARD_GAP = 10;

export function ReportCard({ title, caption, children, style }) {
  return (
    <Card style={style}>
      <View style={styles.header}>
        <Text role="heading" variant="row">
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
