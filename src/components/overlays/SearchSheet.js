import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSearchableList } from '../../hooks/useSearchableList';
import { spacing } from '../../theme';
import { SearchField } from '../form/SearchField';
import { Row } from '../layout/Row';
import { ErrorState } from '../states/ErrorState';
import { ListFooter } from '../states/ListFooter';
import { NoMatches } from '../states/NoMatches';
import { SkeletonRows } from '../states/Skeleton';
import { SheetHeader, SheetModal } from './SheetModal';

const SNAP_POINTS = ['100%'];

function SearchResults({ endpoint, queryArguments, renderItem, emptyState }) {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  const { list, isSearching, searchFieldProps } = useSearchableList(endpoint, queryArguments);

  function renderPlaceholder() {
    if (list.error) {
      return <ErrorState error={list.error} onRetry={list.refetch} />;
    }
    if (list.isLoading) {
      return <SkeletonRows rowCount={5} />;
    }
    return isSearching ? <NoMatches /> : emptyState;
  }

  return (
    <>
      <SearchField style={styles.search} {...searchFieldProps} />
      <BottomSheetFlatList
        data={list.items}
        renderItem={renderItem}
        onEndReached={list.loadNextPage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset + spacing.lg }]}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={<ListFooter list={list} />}
      />
    </>
  );
}

/**
 * A sheet for choosing one item of a paged `endpoint` that has a `search` parameter.
 *
 * @param {{ getRowProps: (item: object) => object }} props
 */
export function SearchSheet({ isOpen, onClose, title, getRowProps, onSelect, ...resultProps }) {
  function selectItem(item) {
    onClose();
    onSelect(item);
  }

  const renderItem = ({ item }) => (
    // The rows stay on screen during the closing animation.
    <Row
      trailing={null}
      disabled={!isOpen}
      onPress={() => selectItem(item)}
      {...getRowProps(item)}
    />
  );

  return (
    <SheetModal
      isOpen={isOpen}
      enableDynamicSizing={false}
      snapPoints={SNAP_POINTS}
      onClose={onClose}
    >
      <View style={styles.content} onAccessibilityEscape={onClose}>
        <SheetHeader title={title} onClose={onClose} />
        <SearchResults renderItem={renderItem} {...resultProps} />
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xl },
});
