import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { injectPagedEndpoint } from '../../api/pagination';
import { Chip, ChipRow, EmptyState, PagedList } from '../../components';
import { ListFilterIcon, ShoppingBagIcon } from '../../components/icons';
import { useBusinessClock, usePagedList } from '../../hooks';
import { spacing } from '../../theme';
import { appendCount } from '../../utils/labels';
import { InstructionsBanner } from '../payments/components/InstructionsBanner';
import { OrderCard, OrderCardsSkeleton } from './components/OrderCard';

const FILTERS = {
  all: { queryArguments: {} },
  toCheck: { queryArguments: { toCheck: true }, countField: 'toCheckCount' },
  awaitingPayment: {
    queryArguments: { status: 'awaiting_payment' },
    countField: 'awaitingPaymentCount',
  },
  paid: { queryArguments: { status: 'paid' } },
  fulfilled: { queryArguments: { status: 'fulfilled' } },
  draft: { queryArguments: { status: 'draft' }, countField: 'draftCount' },
  cancelled: { queryArguments: { status: 'cancelled' } },
};

export const orderPages = injectPagedEndpoint('listOrders');

function EmptyOrders({ filterName, onClearFilter }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();

  if (filterName !== 'all') {
    return (
      <EmptyState
        icon={ListFilterIcon}
        title={t(`empty.${filterName}`)}
        action={{ label: t('empty.showAll'), variant: 'secondary', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon={ShoppingBagIcon}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.openProducts'),
        onPress: () => navigation.setParams({ segment: 'products' }),
      }}
      secondaryAction={{
        label: t('empty.addOrder'),
        onPress: () => navigation.navigate('NewOrder'),
      }}
    />
  );
}

export function OrdersPane({ summaryQuery: { data: summary, refetch: refetchSummary } }) {
  const { t } = useTranslation('orders');
  const clock = useBusinessClock();
  const [filterName, setFilterName] = useState('all');
  const list = usePagedList(orderPages, FILTERS[filterName].queryArguments);

  return (
    <>
      <ChipRow style={styles.filters}>
        {Object.entries(FILTERS).map(([name, { countField }]) => (
          <Chip
            key={name}
            label={appendCount(t(`filters.${name}`), summary?.[countField])}
            isSelected={name === filterName}
            onPress={() => setFilterName(name)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={filterName}
        list={list}
        onRefresh={() => Promise.all([list.refetch(), refetchSummary()])}
        renderItem={({ item }) => <OrderCard order={item} clock={clock} />}
        ListHeaderComponent={
          summary?.draftCount > 0 ? <InstructionsBanner style={styles.banner} /> : null
        }
        skeleton={<OrderCardsSkeleton />}
        emptyState={
          <EmptyOrders filterName={filterName} onClearFilter={() => setFilterName('all')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: 6 },
  banner: { marginBottom: spacing.sm },
});
