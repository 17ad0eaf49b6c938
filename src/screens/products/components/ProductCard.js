import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Card, Pill, Text, Touchable, useSnackbar } from '../../../components';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { adjustStock } from '../productCache';
import { ProductThumbnail } from './ProductThumbnail';
import { Stepper } from './Stepper';

// Below this width the stepper moves to a line of its own.
const MIN_SUMMARY_WIDTH = 144;

function listStockPills(t, { active, availableQuantity, isLowStock, reserved }) {
  const isSoldOut = availableQuantity === 0;
  return [
    !active && { label: t('stock.hidden'), tone: 'neutral' },
    isSoldOut && { label: t('stock.soldOut'), tone: 'danger' },
    isLowStock && !isSoldOut && { label: t('stock.low'), tone: 'warning' },
    reserved > 0 && { label: t('stock.reserved', { count: reserved }), tone: 'accent' },
  ].filter(Boolean);
}

export function ProductCard({ product }) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showError } = useSnackbar();
  const flexBasis = MIN_SUMMARY_WIDTH * useWindowDimensions().fontScale;
  const price = formatMoney(product.price, product.currency);
  const pills = listStockPills(t, product);

  async function stepStock(delta) {
    const { error } = await dispatch(adjustStock(product.id, delta));
    if (error) {
      // No Retry: the request is not idempotent, and one that timed out may have been applied.
      showError(error);
    }
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[product.name, price, ...pills.map(({ label }) => label)].join(', ')}
        onPress={() => navigation.navigate('Product', { productId: product.id })}
        style={[styles.summary, { flexBasis }]}
      >
        <ProductThumbnail product={product} size={48} />
        <View style={styles.texts}>
          <Text variant="row" align="left" numberOfLines={4}>
            {product.name}
          </Text>
          <View style={styles.details}>
            <Text variant="secondary" color="textSecondary" style={styles.price}>
              {price}
            </Text>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </View>
        </View>
      </Touchable>
      {product.unlimited ? (
        <Text variant="secondary" color="textSecondary" align="center" style={styles.stock}>
          {t('stock.unlimited')}
        </Text>
      ) : (
        <Stepper
          name={product.name}
          value={product.stock}
          minimum={product.reserved}
          onStep={stepStock}
          style={styles.stock}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  price: { marginRight: 2 },
  stock: { minWidth: 102, marginLeft: 'auto' },
});
