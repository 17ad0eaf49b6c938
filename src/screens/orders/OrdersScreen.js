import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetOrderSummaryQuery } from '../../api/generated/endpoints';
import { IconButton, Screen, SegmentedControl, TabHeader } from '../../components';
import { FileUpIcon, PlusIcon, SearchIcon } from '../../components/icons';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { ProductsPane } from '../products/ProductsPane';
import { OrdersPane } from './OrdersPane';

const HEADER_ACTIONS = {
  orders: [
    { icon: SearchIcon, labelKey: 'orders:search.title', routeName: 'OrderSearch' },
    { icon: PlusIcon, labelKey: 'orders:form.title', routeName: 'NewOrder' },
  ],
  products: [
    { icon: FileUpIcon, labelKey: 'products:import.title', routeName: 'ProductImport' },
    { icon: PlusIcon, labelKey: 'products:form.newTitle', routeName: 'NewProduct' },
  ],
};
const SEGMENTS = Object.keys(HEADER_ACTIONS);

export function OrdersScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const summaryQuery = useGetOrderSummaryQuery();
  const segment = route.params?.segment === 'products' ? 'products' : 'orders';
  const amounts = summaryQuery.data?.paidThisWeek
    .map(({ amount, currency }) => formatMoney(amount, currency))
    .join(' + ');
  const actions = HEADER_ACTIONS[segment].map(({ icon, labelKey, routeName }) => (
    <IconButton
      key={routeName}
      icon={icon}
      label={t(labelKey)}
      onPress={() => navigation.navigate(routeName)}
    />
  ));
  const subtitle = amounts && t('subtitle', { amounts });

  return (
    <Screen header={<TabHeader title={t('title')} subtitle={subtitle} actions={actions} />}>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'orders' ? <OrdersPane summaryQuery={summaryQuery} /> : <ProductsPane />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: 6 },
});
