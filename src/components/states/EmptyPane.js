import { ScrollView, StyleSheet } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import { EmptyState } from './EmptyState';

/** An <EmptyState> that is centred in place of a list, scrolls and can be pulled to refresh. */
export function EmptyPane({ onRefresh, ...emptyStateProps }) {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.sm },
});
