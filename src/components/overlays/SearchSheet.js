import { useSearchableList } from '../../hooks/useSearchableList';
import { Row } from '../layout/Row';
import { ErrorState } from '../states/ErrorState';
import { ListFooter } from '../states/ListFooter';
import { NoMatches } from '../states/NoMatches';
import { SkeletonRows } from '../states/Skeleton';
import { FullHeightSheet, SheetSearchList } from './FullHeightSheet';

function SearchResults({ endpoint, queryArguments, renderItem, emptyState }) {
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
    <SheetSearchList
      searchFieldProps={searchFieldProps}
      data={list.items}
      renderItem={renderItem}
      onEndReached={list.loadNextPage}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<ListFooter list={list} />}
    />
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
    <FullHeightSheet isOpen={isOpen} onClose={onClose} title={title}>
      <SearchResults renderItem={renderItem} {...resultProps} />
    </FullHeightSheet>
  );
}
