import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text, TimeLabel, UnreadDot } from '../../../components';
import { BellIcon } from '../../../components/icons';
import { spacing } from '../../../theme';
import { CATEGORY_TILES } from '../categories';

export function AlertCard({ alert: { category, title, body, seen }, timeLabel, onPress }) {
  const { t } = useTranslation('alerts');
  const label = [title, body, timeLabel, !seen && t('feed.new')].filter(Boolean).join(', ');
  const textProps = { align: 'left', numberOfLines: 3, style: styles.fill };

  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <IconTile icon={BellIcon} {...CATEGORY_TILES[category]} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="row" color={seen ? 'textBody' : 'textPrimary'} {...textProps}>
            {title}
          </Text>
          <TimeLabel text={timeLabel} isUnread={!seen} style={styles.time} />
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color="textSecondary" {...textProps}>
            {body}
          </Text>
          {!seen && <UnreadDot style={styles.unseenDot} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  line: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  time: { marginTop: 2 },
  unseenDot: { marginTop: spacing.xs },
});
