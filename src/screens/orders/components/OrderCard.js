import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Pill, Skeleton, SkeletonGroup, Text } from '../../../components';
import { radii, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { CustomerAvatar } from '../../payments/components/CustomerCard';
import { getCustomerName } from '../../payments/labels';
import { formatOrderItem, getOrderPill } from '../labels';

/** @param {{ clock: object }} props `clock` is from useBusinessClock, called once for the list. */
export function OrderCard({ order, clock }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const name = getCustomerName(order);
  const caption = t('caption', {
    number: order.number,
    time: clock.formatListTime(order.createdAt),
  });
  const total = formatMoney(order.total, order.currency);
  const itemList = order.items.map(formatOrderItem).join(', ');
  const pill = getOrderPill(order, clock.currentTime);

  return (
    <Card
      aria-label={[name, caption, total, itemList, pill.label].join(', ')}
      onPress={() => navigation.navigate('Order', { orderId: order.id }, { pop: true })}
      style={styles.card}
    >
      <View style={styles.line}>
        <CustomerAvatar record={order} />
        <View style={styles.fill}>
          <View style={styles.titleLine}>
            <Text variant="row" align="left" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="heading">{total}</Text>
          </View>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        <Text variant="preview" color="textBody" numberOfLines={1} style={styles.fill}>
          {itemList}
        </Text>
        <Pill style={styles.pill} {...pill} />
      </View>
    </Card>
  );
}

export function OrderCardsSkeleton({ cardCount = 4 }) {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.line}>
            <Skeleton width={42} height={42} radius={radii.round} />
            <View style={[styles.fill, styles.skeleton]}>
              <Skeleton width="60%" />
              <Skeleton width="40%" height={11} />
            </View>
            <Skeleton width={56} height={18} />
          </View>
          <Skeleton width="55%" height={18} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  // A total that leaves the name less than its minimum width moves to a line of its own.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: 88 },
  pill: { maxWidth: '60%' },
  skeleton: { gap: spacing.sm },
});
