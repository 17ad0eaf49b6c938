import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatOrderItem } from '../labels';
import { AmountLine } from './AmountLine';

export function OrderItemsCard({ title, order }) {
  const { t } = useTranslation('orders');
  const { items, deliveryAddress, deliveryFee, total, currency } = order;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="secondaryStrong" color="textSecondary">
        {title}
      </Text>
      {items.map((item, index) => (
        <AmountLine
          key={index}
          label={formatOrderItem(item)}
          amount={item.total}
          currency={currency}
        />
      ))}
      {deliveryAddress !== null && (
        <AmountLine label={t('delivery')} amount={deliveryFee} currency={currency} />
      )}
      <Divider bold style={styles.divider} />
      <AmountLine isTotal label={t('detail.total')} amount={total} currency={currency} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  divider: { marginVertical: 2 },
});
