import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  NoMatches,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { ShoppingBagIcon } from '../../components/icons';
import { useBusinessClock, useSearchableList } from '../../hooks';
import { spacing } from '../../theme';
import { OrderCard, OrderCardsSkeleton } from './components/OrderCard';
import { orderPages } from './OrdersPane';

export function OrderSearchScreen() {
  const { t } = useTranslation('orders');
  const clock = useBusinessClock();
  const { list, isSearching, searchFieldProps } = useSearchableList(orderPages);

  return (
    <Screen header={<ScreenHeader title={t('search.title')} />}>
      <SearchField autoFocus label={t('search.label')} style={styles.field} {...searchFieldProps} />
      <PagedList
        list={list}
        renderItem={({ item }) => <OrderCard order={item} clock={clock} />}
        skeleton={<OrderCardsSkeleton />}
        emptyState={
          isSearching ? (
            <NoMatches />
          ) : (
            <EmptyState icon={ShoppingBagIcon} title={t('empty.title')} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
