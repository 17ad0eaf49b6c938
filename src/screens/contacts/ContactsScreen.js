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
import { UsersIcon } from '../../components/icons';
import { useDateFormatter, usePagedList, useSearchText } from '../../hooks';
import { contactPages } from '../../services/cache/contacts';
import { spacing } from '../../theme';
import { ContactRow, ContactRowDivider, ContactRowsSkeleton } from './components/ContactRow';

export function ContactsScreen({ navigation }) {
  const { t } = useTranslation('contacts');
  const { formatListTime } = useDateFormatter();
  const { search, fieldProps } = useSearchText();
  const list = usePagedList(contactPages, { search }, { refetchOnMountOrArgChange: true });
  const hasNoContacts = Boolean(list.pages) && list.items.length === 0 && !search;

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {!hasNoContacts && (
        <SearchField label={t('list.search')} style={styles.search} {...fieldProps} />
      )}
      <PagedList
        // The key resets the scroll position for each search.
        key={search}
        list={list}
        renderItem={({ item }) => (
          <ContactRow
            contact={item}
            channel={item.channel}
            timeLabel={formatListTime(item.lastSeen)}
            onPress={() => navigation.navigate('Contact', { contactId: item.id })}
          />
        )}
        ItemSeparatorComponent={ContactRowDivider}
        skeleton={<ContactRowsSkeleton />}
        emptyState={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={UsersIcon}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={{
                label: t('list.emptyAction'),
                onPress: () => navigation.navigate('Channels'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
