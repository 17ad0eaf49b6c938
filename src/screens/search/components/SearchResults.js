import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { injectPagedEndpoint } from '../../../api/pagination';
import { ErrorBanner, ListFooter, NoMatches, PagedList, Section, Text } from '../../../components';
import { useDateFormatter, usePagedList } from '../../../hooks';
import { contactPages } from '../../../services/cache/contacts';
import { spacing } from '../../../theme';
import {
  ContactRow,
  ContactRowDivider,
  ContactRowsSkeleton,
} from '../../contacts/components/ContactRow';

const CONTACT_PAGE_SIZE = 4;
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };
const messageMatchPages = injectPagedEndpoint('searchMessages');

function Snippet({ match: { author, snippet } }) {
  const { t } = useTranslation('search');

  return (
    <Text variant="preview" color="textSecondary" align="left" numberOfLines={3}>
      {author !== 'customer' && t(`authors.${author}`)}
      {snippet.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant="label" color="accent">
            {text}
          </Text>
        ) : (
          text.replace(/\s+/g, ' ')
        ),
      )}
    </Text>
  );
}

export function SearchResults({ search }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { formatListTime } = useDateFormatter();
  const contacts = usePagedList(contactPages, { search, limit: CONTACT_PAGE_SIZE }, QUERY_OPTIONS);
  const messages = usePagedList(messageMatchPages, { search }, QUERY_OPTIONS);

  function openContact({ id, conversationId }) {
    if (conversationId) {
      navigation.navigate('Chat', { conversationId });
    } else {
      navigation.navigate('Contact', { contactId: id });
    }
  }

  function renderEmptyState() {
    if (contacts.isLoading) {
      return <ContactRowsSkeleton />;
    }
    return contacts.items.length === 0 && !contacts.error ? <NoMatches /> : null;
  }

  const header = (
    <>
      {contacts.error && messages.pages && (
        <ErrorBanner error={contacts.error} onRetry={contacts.refetch} style={styles.section} />
      )}
      {contacts.items.length > 0 && (
        <Section title={t('people')} style={[styles.section, styles.rows]}>
          {contacts.items.map((contact) => (
            <ContactRow
              key={contact.id}
              contact={contact}
              channel={contact.channel}
              onPress={() => openContact(contact)}
            />
          ))}
          <ListFooter list={contacts} />
        </Section>
      )}
      {messages.items.length > 0 && <Section title={t('messages')} style={styles.section} />}
    </>
  );

  return (
    <PagedList
      list={messages}
      onRefresh={() => Promise.all([contacts.refetch(), messages.refetch()])}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ContactRow
          contact={item.contact}
          channel={item.channel}
          timeLabel={formatListTime(item.sentAt)}
          onPress={() =>
            navigation.navigate('Chat', { conversationId: item.conversationId, messageId: item.id })
          }
        >
          <Snippet match={item} />
        </ContactRow>
      )}
      ItemSeparatorComponent={ContactRowDivider}
      skeleton={<ContactRowsSkeleton />}
      emptyState={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  rows: { gap: 0 },
});
