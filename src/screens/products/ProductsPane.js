import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  EmptyState,
  NoMatches,
  PagedList,
  SearchField,
  SkeletonCards,
} from '../../components';
import { PackageCheckIcon, PackageIcon } from '../../components/icons';
import { useSearchableList } from '../../hooks';
import { spacing } from '../../theme';
import { ProductCard } from './components/ProductCard';
import { productPages } from './productCache';

function EmptyProducts({ isSearching, lowStock }) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();

  if (isSearching) {
    return <NoMatches />;
  }
  if (lowStock) {
    return (
      <EmptyState
        icon={PackageCheckIcon}
        tone="success"
        title={t('empty.lowStockTitle')}
        message={t('empty.lowStockMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={PackageIcon}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.add'), onPress: () => navigation.navigate('NewProduct') }}
      secondaryAction={{
        label: t('empty.import'),
        onPress: () => navigation.navigate('ProductImport'),
      }}
    />
  );
}

export function ProductsPane() {
  const { t } = useTranslation('products');
  const [lowStock, setLowStock] = useState(false);
  const { list, isSearching, searchFieldProps } = useSearchableList(productPages, { lowStock });

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          label={t('search')}
          placeholder={t('common:search.label')}
          style={styles.search}
          {...searchFieldProps}
        />
        <Chip label={t('stock.low')} isSelected={lowStock} onPress={() => setLowStock(!lowStock)} />
      </View>
      <PagedList
        list={list}
        renderItem={({ item }) => <ProductCard product={item} />}
        skeleton={<SkeletonCards />}
        emptyState={<EmptyProducts isSearching={isSearching} lowStock={lowStock} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 10,
    paddingHorizontal: spacing.gutter,
  },
  search: { flex: 1 },
});
