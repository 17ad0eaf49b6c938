import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Spinner } from './Spinner';

/** Shows the state of the next page of `list`, a usePagedList result. */
export function ListFooter({ list }) {
  const { t } = useTranslation();

  if (!list.hasNextPage) {
    return null;
  }
  if (list.isFetchingNextPage) {
    return (
      <View style={styles.footer}>
        <Spinner label={t('list.loadingMore')} />
      </View>
    );
  }
  // Without an error, the button is reached only if the list ended during a background refetch.
  return (
    <View style={styles.footer}>
      {list.nextPageError && (
        <Text role="alert" variant="preview" color="textSecondary">
          {t('list.loadMoreFailed')}
        </Text>
      )}
      <Button
        variant="link"
        label={t(list.nextPageError ? 'actions.retry' : 'list.loadMore')}
        onPress={() => list.retryNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: 60,
  },
});
