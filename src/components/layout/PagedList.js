import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme';
import { ErrorState } from '../states/ErrorState';
import { ListFooter } from '../states/ListFooter';

const getItemId = (item) => item.id;

function ItemGap() {
  return <View style={styles.gap} />;
}

/**
 * A FlashList with every state of a paged list: `skeleton`, error, `emptyState`, pull to refresh
 * and the next page. Further props go to FlashList.
 *
 * @param {{ list: ReturnType<typeof import('../../hooks/usePagedList').usePagedList> }} props
 */
export function PagedList({
  list,
  skeleton,
  emptyState,
  onRefresh = list.refetch,
  contentContainerStyle,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  function renderPlaceholder() {
    if (list.isLoading) {
      return skeleton;
    }
    return list.error ? <ErrorState error={list.error} onRetry={list.refetch} /> : emptyState;
  }

  return (
    <FlashList
      data={list.items}
      keyExtractor={getItemId}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default FlashList would insert a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemGap}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<ListFooter list={list} />}
      contentContainerStyle={{
        // Centres the empty state and the error.
        flexGrow: list.items.length === 0 ? 1 : 0,
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + sizes.scrollEndPadding,
        ...contentContainerStyle,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.sm },
});
